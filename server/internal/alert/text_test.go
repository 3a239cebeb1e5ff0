package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kindose/server/api"
)

func TestDescribeAlarm_CoversEveryTypeOfTheContract(t *testing.T) {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	for _, alarmType := range contract.Components.Schemas["Alarm"].Value.AllOf[1].Value.Properties["type"].Value.Enum {
		summary, _ := describeAlarm(Alert{AlarmType: api.AlarmType(alarmType.(string))}, api.GlucoseUnitMgdl)

		require.NotEqual(t, "alarm", summary, alarmType)
	}
}

func TestDescribeAlarm_ExplainsTheValue(t *testing.T) {
	for expected, alert := range map[string]Alert{
		"Glucose reading: 2.9 mmol/L.":                       {AlarmType: api.AlarmTypeLowGlucose, AlarmValue: "53"},
		"Glucose reading: LO (below the meter's range).":     {AlarmType: api.AlarmTypeLowGlucose, AlarmValue: "LO"},
		"Glucose reading: HI (above the meter's range).":     {AlarmType: api.AlarmTypeHighGlucose, AlarmValue: "HI"},
		"The patch has delivered no insulin for 1 h 30 min.": {AlarmType: api.AlarmTypeNoDelivery, AlarmValue: "90"},
		"A bolus of 2.5 U failed.":                           {AlarmType: api.AlarmTypeDeliveryFailed, AlarmValue: "failed:2.5"},
	} {
		_, detail := describeAlarm(alert, api.GlucoseUnitMmol)

		require.Equal(t, expected, detail)
	}
}

func TestFormatDuration_UsesTheLargestUnits(t *testing.T) {
	for duration, expected := range map[time.Duration]string{
		59 * time.Minute: "59 min", time.Hour: "1 h", 47 * time.Hour: "47 h", 75 * time.Hour: "3 days",
	} {
		require.Equal(t, expected, formatDuration(duration))
	}
}
