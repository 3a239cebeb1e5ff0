package api

import "time"

// TimestampLayout is the wire form of every time: RFC 3339 in UTC with milliseconds. Its fixed
// width lets clients compare times as strings.
const TimestampLayout = "2006-01-02T15:04:05.000Z"

// Timestamp is a time that is encoded with TimestampLayout.
type Timestamp time.Time

// MarshalText implements encoding.TextMarshaler.
func (t Timestamp) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(nil, TimestampLayout), nil
}

// UnmarshalText implements encoding.TextUnmarshaler. It accepts any RFC 3339 time.
func (t *Timestamp) UnmarshalText(text []byte) error {
	return (*time.Time)(t).UnmarshalText(text)
}
