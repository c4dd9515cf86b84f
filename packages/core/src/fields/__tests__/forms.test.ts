import { createAsset } from '../../assets/newAsset';
import { getAssetFields } from '../assetFields';
import {
  createFieldDefinition,
  createFieldDefinitionSchema,
  createFieldKey,
} from '../assetTypeSchemas';
import { applyFieldTexts, createFieldTextsSchema, getFieldTexts } from '../fieldTexts';

const COST = { key: 'cost', label: 'Cost', kind: 'number', required: false };

function buildAsset(values = {}) {
  const identity = { id: 'asset', qrToken: 'A'.repeat(22), createdAt: '2024-07-13T08:00:00Z' };
  return createAsset(identity, { inventoryId: 'inventory', typeId: 'type', ...values });
}

function fillForm(asset, edits, { fieldDefs = [COST], hasPhoto = true } = {}) {
  const context = { asset, fields: getAssetFields({ fieldDefs }), decimalSeparator: ',', hasPhoto };
  const texts = { ...getFieldTexts(asset, ','), ...edits };
  const issues = createFieldTextsSchema(context).safeParse(texts).error?.issues ?? [];
  return {
    savedAsset: applyFieldTexts(texts, context),
    invalidFieldIds: issues.map(({ path }) => path[0]),
  };
}

describe('the asset form', () => {
  it('keeps a number typed with a decimal comma through a second save', () => {
    const { savedAsset } = fillForm(buildAsset(), { custom_cost: '27,83' });

    expect(fillForm(savedAsset, {}).savedAsset.customFields).toEqual({ cost: 27.83 });
  });

  it('fills a field whose key is also a property of every object', () => {
    const fieldDefs = [{ key: 'constructor', label: 'Constructor', kind: 'text', required: false }];

    const { savedAsset } = fillForm(buildAsset(), { custom_constructor: 'ABB' }, { fieldDefs });

    expect(savedAsset.customFields.constructor).toBe('ABB');
  });

  it('stores a cleared field as absent', () => {
    const asset = buildAsset({ brand: 'ABB', customFields: { cost: 1 } });

    const { savedAsset } = fillForm(asset, { brand: ' ', custom_cost: '' });

    expect([savedAsset.brand, savedAsset.customFields]).toEqual([null, {}]);
  });

  it('keeps the values of fields that the type does not define', () => {
    const asset = buildAsset({ customFields: { voltage: '400 V' } });

    const { savedAsset } = fillForm(asset, { custom_cost: '5' });

    expect(savedAsset.customFields).toEqual({ voltage: '400 V', cost: 5 });
  });

  it('accepts an unedited value that was stored under an earlier kind', () => {
    const asset = buildAsset({ customFields: { cost: 'about 50' } });

    expect(fillForm(asset, {})).toEqual({ savedAsset: asset, invalidFieldIds: [] });
  });

  it('keeps a custom field apart from the standard field with the same key', () => {
    const fieldDefs = [{ ...COST, key: 'brand', kind: 'text' }];

    const { savedAsset } = fillForm(buildAsset(), { custom_brand: 'Own' }, { fieldDefs });

    expect(savedAsset).toMatchObject({ brand: null, customFields: { brand: 'Own' } });
  });

  it('refuses a number with a unit', () => {
    expect(fillForm(buildAsset(), { custom_cost: '5 €' }).invalidFieldIds).toEqual(['custom_cost']);
  });

  it('refuses an empty required field', () => {
    const fieldDefs = [{ ...COST, required: true }];

    expect(fillForm(buildAsset(), {}, { fieldDefs }).invalidFieldIds).toEqual(['custom_cost']);
  });

  it('refuses a serial number past its limit', () => {
    const edits = { serialNumber: '1'.repeat(201) };

    expect(fillForm(buildAsset(), edits).invalidFieldIds).toEqual(['serialNumber']);
  });

  it('needs a name when there is no photo', () => {
    expect(fillForm(buildAsset(), {}, { hasPhoto: false }).invalidFieldIds).toEqual(['name']);
  });
});

describe('the field definition form', () => {
  const form = { label: 'Fuel', kind: 'select', required: false, optionsText: 'Diesel' };

  it('refuses a label that another field has', () => {
    const result = createFieldDefinitionSchema([COST]).safeParse({ ...form, label: ' cost' });

    expect(result.error.issues).toMatchObject([{ path: ['label'] }]);
  });

  it('refuses a choice without options', () => {
    const result = createFieldDefinitionSchema([]).safeParse({ ...form, optionsText: ' \n' });

    expect(result.error.issues).toMatchObject([{ path: ['optionsText'] }]);
  });

  it('drops blank and repeated options', () => {
    const optionsText = 'Diesel\n\n Petrol \nDiesel';

    const { options } = createFieldDefinition('fuel', { ...form, optionsText });

    expect(options).toEqual(['Diesel', 'Petrol']);
  });

  it.each([
    ['Rated current', 'ratedCurrent'],
    ['Größe (m)', 'grosseM'],
    ['Cost?', 'cost2'],
    ['%', 'field'],
  ])('gives the label %p the key %p', (label, expectedKey) => {
    expect(createFieldKey(label, [COST])).toBe(expectedKey);
  });
});
