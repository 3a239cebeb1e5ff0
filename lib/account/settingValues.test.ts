import { GLUCOSE_SETTING_RANGES } from '../dosing/settingsRules';
import { formatSetting, formatSettingValue, parseSetting } from './settingValues';

test.each([
  ['maxBolus', ' 7,5 ', 'mgdl', 7.5],
  ['maxBolus', '25', 'mmol', 25],
  ['targetMgdl', '6,1', 'mmol', 110],
  ['sensitivity', '2.8', 'mmol', 50],
  ['carbRatio', '12.5', 'mmol', 12.5],
])('parses %s %j in %s as %d', (name, text, unit, value) => {
  expect(parseSetting(name, text, unit, null)).toEqual({ isValid: true, value });
});

test.each([
  ['maxBolus', '25.05', 'mgdl', 'Enter 0.05 to 25 U.'],
  ['maxBasal', '5.05', 'mgdl', 'Enter 0.05 to 5 U/h.'],
  ['lowAlert', '53', 'mgdl', 'Enter 54 to 100 mg/dL.'],
  ['targetMgdl', '110', 'mmol', 'Enter 4.5 to 10 mmol/L.'],
])('refuses %s %j in %s', (name, text, unit, message) => {
  expect(parseSetting(name, text, unit, null)).toEqual({ isValid: false, message });
});

test.each(Object.entries(GLUCOSE_SETTING_RANGES))(
  'keeps every stored %s whose mmol/L text is untouched',
  (name, { minMgdl, maxMgdl }) => {
    for (let value = minMgdl; value <= maxMgdl; value += 1) {
      const text = formatSettingValue(name, value, 'mmol');
      expect(parseSetting(name, text, 'mmol', value)).toEqual({ isValid: true, value });
    }
  },
);

test('formats sensitivity per unit of insulin', () => {
  expect(formatSetting('sensitivity', 50, 'mmol')).toBe('2.8 mmol/L per U');
});
