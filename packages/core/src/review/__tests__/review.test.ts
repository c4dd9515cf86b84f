import { getAssetFields } from '../../fields/assetFields';
import { createLineProposal } from '../lineProposal';
import {
  createReviewFields,
  getInitialReviewTexts,
  groupReviewFields,
  needsConfirmation,
} from '../reviewFields';
import { splitByConfidence } from '../textSegments';

const fields = getAssetFields({
  fieldDefs: [{ key: 'mass', label: 'Mass', kind: 'number', required: false }],
});

function getField(key) {
  return fields.find((field) => field.key === key);
}

function openReview({ key = 'serialNumber', value = 'NEW-1', confidence, storedValues = {} }) {
  const context = { asset: { customFields: {}, ...storedValues }, fields, decimalSeparator: ',' };
  const proposal = { key, value, confidence, source: null, lowConfidenceIndexes: [] };
  const reviewFields = createReviewFields([proposal], context);
  return {
    reviewField: reviewFields.find(({ field }) => field.key === key),
    texts: getInitialReviewTexts(reviewFields, context),
  };
}

describe('initial values', () => {
  it('fill an empty field with its proposal', () => {
    expect(openReview({ confidence: 0.9 }).texts.serialNumber).toBe('NEW-1');
  });

  it('keep the stored value against a different proposal', () => {
    const { texts } = openReview({ confidence: 1, storedValues: { serialNumber: 'OLD-1' } });

    expect(texts.serialNumber).toBe('OLD-1');
  });

  it("spell a proposed number with the user's decimal separator", () => {
    const { texts } = openReview({ key: 'mass', value: '1.125', confidence: 1 });

    expect(texts.custom_mass).toBe('1,125');
  });
});

describe('confirmation', () => {
  it.each([
    [0.59, true],
    [0.6, false],
  ])('is needed at confidence %d: %p', (confidence, expected) => {
    const { reviewField, texts } = openReview({ confidence });

    expect(needsConfirmation(reviewField, texts, {})).toBe(expected);
  });

  it('is not needed twice', () => {
    const { reviewField, texts } = openReview({ confidence: 0.4 });

    expect(needsConfirmation(reviewField, texts, { serialNumber: 'NEW-1' })).toBe(false);
  });

  it.each([
    ['NEW-7', false],
    ['', false],
    ['NEW-1 ', true],
  ])('is needed after typing %p: %p', (serialNumber, expected) => {
    const { reviewField } = openReview({ confidence: 0.4 });

    expect(needsConfirmation(reviewField, { serialNumber }, {})).toBe(expected);
  });

  it('of the old value does not cover the doubtful new one', () => {
    const storedValues = { serialNumber: 'OLD-1' };
    const { reviewField } = openReview({ confidence: 0.4, storedValues });

    expect(needsConfirmation(reviewField, { serialNumber: 'NEW-1' }, storedValues)).toBe(true);
  });
});

describe('filling a field from a recognised line', () => {
  function buildLine(text, lowConfidenceIndexes = []) {
    const confidence = lowConfidenceIndexes.length > 0 ? 0.4 : 0.9;
    return { text, confidence, slot: 'nameplate', boundingPolygon: [], lowConfidenceIndexes };
  }

  it.each([
    ['S/N: 2W057', 'serialNumber', '2W057'],
    ['Seria1No.2W057', 'serialNumber', '2W057'],
    ['Fabr.-Nr. 88 120', 'serialNumber', '88 120'],
    ['SN20417', 'serialNumber', 'SN20417'],
    ['A0:1B:44:11', 'serialNumber', 'A0:1B:44:11'],
    ['Type KA 97', 'model', 'KA 97'],
    ['NORD SK 80', 'model', 'NORD SK 80'],
    ['Weight 42,5 kg', 'mass', '42,5'],
  ])('turns %p into the %s %p', (text, key, expectedValue) => {
    expect(createLineProposal(buildLine(text), getField(key)).value).toBe(expectedValue);
  });

  it.each(['serialNumber', 'barcode'])('flags a %s even when its line is confident', (key) => {
    expect(createLineProposal(buildLine('16352O1'), getField(key)).confidence).toBe(0);
  });

  it('flags a value that holds an uncertain character', () => {
    const proposal = createLineProposal(buildLine('M/N: 2W057', [7]), getField('model'));

    expect(proposal).toMatchObject({ confidence: 0, lowConfidenceIndexes: [2] });
  });

  it('does not flag a value whose caption alone is uncertain', () => {
    const proposal = createLineProposal(buildLine('M/N: 2W057', [1]), getField('model'));

    expect(proposal).toMatchObject({ confidence: 1, lowConfidenceIndexes: [] });
  });
});

it('puts a doubtful serial number before the other flagged fields', () => {
  const proposals = ['brand', 'serialNumber'].map((key) => ({ key, value: 'A', confidence: 0.4 }));
  const reviewFields = createReviewFields(proposals, { asset: { customFields: {} }, fields });

  const { flagged } = groupReviewFields(reviewFields);

  expect(flagged.map(({ field }) => field.key)).toEqual(['serialNumber', 'brand']);
});

it('groups adjacent uncertain characters', () => {
  expect(splitByConfidence('2W0O7', [2, 3])).toEqual([
    { text: '2W', isUncertain: false },
    { text: '0O', isUncertain: true },
    { text: '7', isUncertain: false },
  ]);
});
