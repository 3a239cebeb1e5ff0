// Package record validates, stores and lists a wearer's records. One generic path serves every
// table; the contract's schemas supply the field rules.
package record

import (
	"errors"
	"fmt"
)

// The tables that other packages refer to.
const (
	TableDevices         = "devices"
	TableGlucoseReadings = "glucose_readings"
	TableAlarms          = "alarms"
)

const maxPatchBolusU = 25

// object is a decoded JSON object. After validation its values have the types of their schemas.
type object = map[string]any

// table holds what the contract cannot express about a record type.
type table struct {
	name string
	// timeField places a record in a period. Without one, the record belongs to every period.
	timeField string
	// writeOnceField keeps its first non-null value through later versions, unless isReopened.
	writeOnceField string
	isReopened     func(stored, incoming object) bool
	isDeletable    func(object) bool
	validate       func(object) error
}

var tables = []table{
	{name: "settings"},
	{name: "basal_programs", isDeletable: hasValue("active", false), validate: validateSegmentOrder},
	{name: TableDevices, timeField: "pairedAt"},
	{name: "basal_events", timeField: "at", isDeletable: hasValue("reason", "removed")},
	{name: "temp_basals", timeField: "startedAt"},
	{name: "boluses", timeField: "startedAt", isDeletable: hasValue("source", "injection"), validate: validateBolusAmounts},
	{name: "carb_entries", timeField: "at", isDeletable: allowAny},
	{name: "exercise_entries", timeField: "at", isDeletable: allowAny},
	{name: TableAlarms, timeField: "raisedAt", writeOnceField: "ackAt", isReopened: isEscalation},
	{name: TableGlucoseReadings, timeField: "takenAt", isDeletable: hasValue("source", "manual")},
}

func allowAny(object) bool { return true }

func hasValue(field string, expected any) func(object) bool {
	return func(fields object) bool { return fields[field] == expected }
}

// isEscalation reports whether a warning has risen to a danger, which the wearer has yet to acknowledge.
func isEscalation(stored, incoming object) bool {
	return stored["severity"] == "warning" && incoming["severity"] == "danger"
}

func validateBolusAmounts(bolus object) error {
	requestedU, deliveredU := bolus["requestedU"].(float64), bolus["deliveredU"].(float64)
	if deliveredU > requestedU {
		return fmt.Errorf("deliveredU %v exceeds requestedU %v", deliveredU, requestedU)
	}
	if bolus["source"] == "patch" && requestedU > maxPatchBolusU {
		return fmt.Errorf("requestedU %v exceeds the patch maximum %d", requestedU, maxPatchBolusU)
	}
	return nil
}

func validateSegmentOrder(program object) error {
	previousHour := -1.0
	for index, segment := range program["segments"].([]any) {
		startHour := segment.(object)["startHour"].(float64)
		if index == 0 && startHour != 0 {
			return errors.New("segments[0].startHour must be 0")
		}
		if startHour <= previousHour {
			return fmt.Errorf("segments[%d].startHour %v is not after %v", index, startHour, previousHour)
		}
		previousHour = startHour
	}
	return nil
}
