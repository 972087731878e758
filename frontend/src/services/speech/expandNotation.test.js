import { expandNotation } from './expandNotation';
import { NOTATIONS } from './notation';

function expectEnglish(text, expected) {
  expect(expandNotation(text, 'en')).toBe(expected);
}

function expectGreek(text, expected) {
  expect(expandNotation(text, 'el')).toBe(expected);
}

describe('English', () => {
  it.each([
    ['1 mg', '1 milligram'],
    ['5mg', '5 milligrams'],
    ['21 mg', '21 milligrams'],
    ['50 \u00B5g, 50 \u03BCg or 50 mcg', '50 micrograms, 50 micrograms or 50 micrograms'],
    ['1 g for 70 kg', '1 gram for 70 kilograms'],
    ['500 mL or 1 L', '500 millilitres or 1 litre'],
    ['20 mEq', '20 milliequivalents'],
    ['1 IU or 10U', '1 international unit or 10 units'],
    ['30 mm Hg', '30 millimetres of mercury'],
    ['72 bpm', '72 beats per minute'],
    ['38°C', '38 degrees Celsius'],
    ['0.9% NaCl', '0 point 9 percent NaCl'],
    ['a 5-mL syringe', 'a 5 millilitre syringe'],
    ['½ L', '½ litre'],
    ['the dose in mg per kg', 'the dose in milligrams per kilogram'],
  ])('reads the unit in "%s"', expectEnglish);

  it.each([
    ['4 mmol/L', '4 millimoles per litre'],
    ['15 mg/kg/day', '15 milligrams per kilogram per day'],
    ['1 mL/h', '1 millilitre per hour'],
    ['125 mL / hr', '125 millilitres per hour'],
    ['0.05 mcg/kg/min', '0 point 0 5 micrograms per kilogram per minute'],
    ['250 mg/5 mL', '250 milligrams per 5 millilitres'],
    ['4 g/24 h', '4 grams per 24 hours'],
    ['100 units/mL', '100 units per millilitre'],
    ['25,000 units/250 mL', '25000 units per 250 millilitres'],
    ['16 breaths/min', '16 breaths per minute'],
    ['60 mL/min/1.73 m²', '60 millilitres per minute per 1 point 7 3 square metres'],
    ['Flow (L/min)', 'Flow (litres per minute)'],
    ['875 mg/125 mg', '875 milligrams/125 milligrams'],
  ])('reads the rate in "%s"', expectEnglish);

  it.each([
    ['0.125 mg', '0 point 1 2 5 milligrams'],
    ['0,125 mg', '0 point 1 2 5 milligrams'],
    ['1.5 g', '1 point 5 grams'],
    ['0.1 mg', '0 point 1 milligrams'],
    ['.5 mg', '0 point 5 milligrams'],
    ['0.5 3 times a day', '0 point 5, 3 times a day'],
    ['5,000 IU', '5000 international units'],
    ['1,200,000 IU', '1200000 international units'],
    ['10\u202F000 IU', '10000 international units'],
    ['1,250.5 mL', '1250 point 5 millilitres'],
  ])('reads the separators in "%s"', expectEnglish);

  it.each([
    ['2–3', '2 to 3'],
    ['2 - 3 cm', '2 to 3 centimetres'],
    ['5~10 mg every 4~6 h', '5 to 10 milligrams every 4 to 6 hours'],
    ['94%–98%', '94 percent to 98 percent'],
    ['500 mg-1 g', '500 milligrams to 1 gram'],
    ['3.5–5.0 mmol/L', '3 point 5 to 5 point 0 millimoles per litre'],
    ['30°–45°', '30 degrees to 45 degrees'],
    ['2 g/day–4 g/day', '2 grams per day to 4 grams per day'],
    ['q4-6h', 'every 4 to 6 hours'],
    ['-5', 'minus 5'],
    ['store at −20 °C', 'store at minus 20 degrees Celsius'],
    ['120 - 80 = 40', '120 minus 80 equals 40'],
    ['(140 - 60) × 70', '(140 minus 60) times 70'],
    ['~5 L', 'approximately 5 litres'],
  ])('reads the dash or tilde in "%s"', expectEnglish);

  it.each([
    ['120/80 mmHg', '120 over 80 millimetres of mercury'],
    ['BP 90/60', 'BP 90 over 60'],
    ['90/60–120/80 mmHg', '90 over 60 to 120 over 80 millimetres of mercury'],
    ['160/25 mg lowers BP', '160/25 milligrams lowers BP'],
  ])('says "over" only for a blood pressure in "%s"', expectEnglish);

  it.each([
    ['Na <135 and K >5', 'Na less than 135 and K greater than 5'],
    ['≤ 4 or >= 9', 'less than or equal to 4 or greater than or equal to 9'],
    ['2*3*4', '2 times 3 times 4'],
    ['2x500 mg', '2 times 500 milligrams'],
    ['4–11 × 10⁹/L', '4 to 11 times 10 to the power of 9 per litre'],
    ['150 x 10^9/L', '150 times 10 to the power of 9 per litre'],
    ['10¹¹ CFU', '10 to the power of 11 CFU'],
    ['10⁻³ g', '10 to the power of minus 3 grams'],
    ['1000 mL ÷ 8 h', '1000 millilitres divided by 8 hours'],
    ['500 mg / 250 mg = 2', '500 milligrams divided by 250 milligrams equals 2'],
    ['atrium -> ventricle', 'atrium → ventricle'],
  ])('reads the operator in "%s"', expectEnglish);

  it.each([
    ['SpO₂', 'S P O 2'],
    ['2 mg IV', '2 milligrams I V'],
  ])('spells the initialism in "%s"', expectEnglish);
});

describe('Greek', () => {
  it.each([
    ['1 mg ή 2 mg', '1 χιλιοστόγραμμο ή 2 χιλιοστόγραμμα'],
    ['50 μg', '50 μικρογραμμάρια'],
    ['1 IU', '1 διεθνής μονάδα'],
    ['72 bpm', '72 σφύξεις ανά λεπτό'],
    ['είναι 37 °C', 'είναι 37 βαθμοί Κελσίου'],
    ['στους 2–8 °C', 'στους 2 έως 8 βαθμούς Κελσίου'],
    ['αυξάνεται κατά 1 °C', 'αυξάνεται κατά 1 βαθμό Κελσίου'],
    ['15 mg/kg/ημέρα', '15 χιλιοστόγραμμα ανά κιλό ανά ημέρα'],
    ['15 mg/kg/day', '15 χιλιοστόγραμμα ανά κιλό ανά ημέρα'],
    ['4 g/24ωρο', '4 γραμμάρια ανά 24ωρο'],
    ['80 mL/h', '80 χιλιοστόλιτρα ανά ώρα'],
    ['16 αναπνοές/λεπτό', '16 αναπνοές ανά λεπτό'],
  ])('inflects the unit in "%s"', expectGreek);

  it.each([
    ['0,5 mg', '0 κόμμα 5 χιλιοστόγραμμα'],
    ['0,125 mg', '0 κόμμα 125 χιλιοστόγραμμα'],
    ['0.125 mg', '0 κόμμα 125 χιλιοστόγραμμα'],
    ['0,025 mg', '0 κόμμα 0 25 χιλιοστόγραμμα'],
    ['1.5 g', '1 κόμμα 5 γραμμάρια'],
    ['5.000 IU', '5000 διεθνείς μονάδες'],
    ['1.250,5 mL', '1250 κόμμα 5 χιλιοστόλιτρα'],
  ])('reads the separators in "%s"', expectGreek);

  it.each([
    ['2–3', '2 έως 3'],
    ['120/80 mmHg', '120 προς 80 χιλιοστά στήλης υδραργύρου'],
    ['SpO2 < 90%', 'S P O 2 μικρότερο από 90 τοις εκατό'],
    ['4–11 × 10⁹/L', '4 έως 11 επί 10 στη δύναμη 9 ανά λίτρο'],
  ])('reads the symbols in "%s"', expectGreek);
});

it.each([
  ['en', '1:1000', '1 in 1000'],
  ['en', '1:10,000', '1 in 10000'],
  ['el', '1:10.000', '1 προς 10000'],
])('reads a dilution in %s: "%s"', (language, text, expected) => {
  expect(expandNotation(text, language)).toBe(expected);
});

describe.each(['en', 'el'])('notation outside the %s table', (language) => {
  it.each([
    'B12',
    '21G',
    'L4',
    'L4-L5',
    'C3-5',
    '1/2',
    '30:2',
    '10:00',
    'Day 1: 1000 steps',
    '2027-01-08',
    '12.03.2027',
    '12/03/2027',
    'COVID-19',
    '5-FU',
    'HbA1c',
    'Mg',
    'the 1990s',
    '2 L-dopa tablets',
    'R/L arm',
    'night/day',
    'and/or',
    'the patient’s per os intake',
    'β-αναστολείς',
  ])('passes "%s" on unchanged', (text) => {
    expect(expandNotation(text, language)).toBe(text);
  });
});

it.each(['units', 'operators', 'words'])('has the same %s in both languages', (section) => {
  expect(Object.keys(NOTATIONS.el[section])).toEqual(Object.keys(NOTATIONS.en[section]));
});
