import '../../../src/i18n';
import {
  createAnswerFormSchema,
  findPrecedingDate,
  getValueName,
} from '../../../src/modules/processes/answer-form';
import { createFieldFormSchema } from '../../../src/modules/processes/template-form';
import { buildField } from '../../factories/processes';

describe('createAnswerFormSchema', () => {
  function parseAnswer(fieldChanges, text) {
    const field = buildField(fieldChanges);
    return createAnswerFormSchema([field]).safeParse(
      text === undefined ? {} : { [getValueName(field)]: text },
    );
  }

  it.each([
    [{ type: 'text' }, ' Ladder ', 'Ladder'],
    [{ type: 'number' }, '41,75', '41.75'],
    [{ type: 'number', required: false }, ' ', null],
    [{ type: 'date' }, '2027-03-01', '2027-03-01'],
    [{ type: 'date', required: false }, undefined, null],
    [{ type: 'boolean' }, 'false', false],
    [{ type: 'boolean', required: false }, '', false],
  ])('parses for %j the text %j to %j', (field, text, expectedValue) => {
    expect(parseAnswer(field, text).data).toEqual({ item: expectedValue });
  });

  it.each([
    [{ type: 'text' }, undefined, 'Fill this in.'],
    [{ type: 'number', required: false }, 'ten', 'Enter a number, using digits only.'],
    [{ type: 'number' }, '100000000000', 'Use at most 11 digits before the decimals.'],
    [{ type: 'date' }, '', 'Choose a date.'],
    [{ type: 'choice', options: ['Holiday'] }, 'Removed option', 'Choose an answer.'],
    [{ type: 'boolean' }, '', 'Choose an answer.'],
  ])('refuses for %j the text %j', (field, text, expectedMessage) => {
    expect(parseAnswer(field, text).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('createFieldFormSchema', () => {
  it.each([
    ['choice', ['Holiday', 'Unpaid']],
    ['text', []],
  ])('parses the option lines of a %s field to %j', (type, expectedOptions) => {
    const values = buildField({ type, options: 'Holiday\n\n Unpaid \nHoliday' });

    expect(createFieldFormSchema().parse(values).options).toEqual(expectedOptions);
  });

  it('refuses a choice without options', () => {
    const result = createFieldFormSchema().safeParse(buildField({ type: 'choice', options: '\n' }));

    expect(result.error.issues[0].message).toBe('Add at least one option.');
  });
});

it.each([
  [0, undefined],
  [1, '2027-08-02'],
])('opens the picker of date field %i at %s', (fieldIndex, expectedDate) => {
  const fields = ['first', 'last'].map((key) => buildField({ key, type: 'date' }));

  const date = findPrecedingDate(fields, fields[fieldIndex], { date_first: '2027-08-02' });

  expect(date).toBe(expectedDate);
});
