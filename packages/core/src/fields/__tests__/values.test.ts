import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import examples from '../../../examples/fields.json';
import { formatFieldValue, listFilledFields } from '../formattedValues';
import { LIMITS } from '../limits';
import { formatNumberText, parseNumberText } from '../numberText';
import { createTextSchema, createValueSchema } from '../valueSchemas';

describe('stored values', () => {
  it('share their limits with the server', () => {
    expect(LIMITS).toMatchObject(examples.limits);
  });

  it.each(examples.values)('a $kind field given $description is valid: $isValid', (example) => {
    expect(createValueSchema(example).safeParse(example.value).success).toBe(example.isValid);
  });

  it.each([
    [200, true],
    [201, false],
  ])('%d characters outside the basic plane fit a limit of 200: %p', (count, isValid) => {
    expect(createTextSchema(200).safeParse('𠀀'.repeat(count)).success).toBe(isValid);
  });
});

describe('number text', () => {
  it.each([
    ['27,83', ',', 27.83],
    ['27.83', ',', 27.83],
    ['27,83', '.', 27.83],
    ['1.000,99', ',', 1000.99],
    ['1,000.99', ',', 1000.99],
    ['1,500', '.', 1500],
    ['1,500', ',', 1.5],
    ['0.125', ',', 0.125],
    ['12 500,5', ',', 12500.5],
    ['−40', '.', -40],
  ])('reads %p with decimal separator %p as %d', (text, decimalSeparator, expected) => {
    expect(parseNumberText(text, decimalSeparator)).toBe(expected);
  });

  it.each(['', '-', '5 kW', '1,2,3', '50 60', '1e3', '8939010102358478435'])(
    'refuses %p',
    (text) => {
      expect(parseNumberText(text, '.')).toBeNaN();
    },
  );

  it('reads back every number that it formats', () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom('.', ','), (thousandths, decimalSeparator) => {
        const text = formatNumberText(thousandths / 1000, decimalSeparator);

        expect(parseNumberText(text, decimalSeparator)).toBe(thousandths / 1000);
      }),
    );
  });
});

describe('calendar dates', () => {
  const BRISBANE = 'Australia/Brisbane';
  const HONOLULU = 'Pacific/Honolulu';

  // Jest cannot change the time zone of its own process.
  function evaluateInTimeZone(timeZone, expression) {
    const script = `const dates = require('${require.resolve('../calendarDate')}'); ${expression}`;
    const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
    return execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', script], options).trim();
  }

  function saveThroughPicker(storedDate, timeZone) {
    const expression = `dates.serializeCalendarDate(dates.parseCalendarDate('${storedDate}'))`;
    return evaluateInTimeZone(timeZone, expression);
  }

  it('show the same day in Honolulu after three saves in Brisbane', () => {
    const storedDate = [BRISBANE, BRISBANE, BRISBANE].reduce(saveThroughPicker, '2024-07-13');

    const text = evaluateInTimeZone(HONOLULU, `dates.formatCalendarDate('${storedDate}')`);

    expect(text).toBe('13 Jul 2024');
  });

  it('keep their day through three saves on both sides of the date line', () => {
    const storedDate = [HONOLULU, BRISBANE, HONOLULU].reduce(saveThroughPicker, '2024-07-13');

    expect(storedDate).toBe('2024-07-13');
  });
});

describe('formatted values', () => {
  const options = { locale: 'en-GB', currency: 'EUR' };

  it.each([
    [1250.5, 'purchaseCost', 'number', '€1,250.50'],
    [2013, 'manufactureYear', 'number', '2013'],
    [125000, 'mileage', 'number', '125,000'],
    ['last spring', 'purchaseDate', 'date', 'last spring'],
  ])('show %p in %s (%s) as %p', (value, key, kind, expected) => {
    expect(formatFieldValue(value, { key, kind }, options)).toBe(expected);
  });

  it('include a value whose field the type no longer defines', () => {
    const asset = { name: 'Pump', brand: null, customFields: { ratedCurrent: '4 A' } };

    expect(listFilledFields(asset, { fieldDefs: [] }, options)).toMatchObject([
      { field: { label: 'Rated current' }, text: '4 A' },
    ]);
  });
});
