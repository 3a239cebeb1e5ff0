package alert

import "time"

// A meter's clock may be slightly ahead of the phone's.
const futureTolerance = 5 * time.Minute

// PhoneClock relates the times in one upload to the server's clock. A phone's clock can be wrong
// by hours, so only differences between its own times are trusted.
type PhoneClock struct {
	// Now is the server's time at receipt.
	Now time.Time
	// SentAt is the phone's time at upload. Without it the phone's clock is taken to be right.
	SentAt *time.Time
}

// toServerTime converts a phone time. The result is never in the future.
func (c PhoneClock) toServerTime(phoneTime time.Time) time.Time {
	phoneNow := c.Now
	if c.SentAt != nil {
		phoneNow = *c.SentAt
	}
	return c.Now.Add(-max(0, phoneNow.Sub(phoneTime)))
}

// isNewer reports whether phoneTime is after other. A time that the phone has not reached was
// stamped before its clock was set back, so it proves nothing.
func (c PhoneClock) isNewer(phoneTime, other time.Time) bool {
	return phoneTime.After(other) && (c.SentAt == nil || !phoneTime.After(c.SentAt.Add(futureTolerance)))
}
