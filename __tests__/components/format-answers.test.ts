import { formatAnswers, summarizeAnswers } from '../../src/components/processes/format-answers';
import '../../src/i18n';
import { buildField, buildProcess } from '../factories/processes';

it.each([
  ['number', '1240.00', ['1,240.00']],
  ['number', '99999999999.9999', ['99,999,999,999.9999']],
  ['date', '2020-03-01', ['1 Mar 2020']],
  ['boolean', false, ['No']],
  ['text', null, []],
])('formats the %s answer %j as %j', (type, value, expectedTexts) => {
  const process = buildProcess({ fields: [buildField({ type })], data: { item: value } });

  expect(formatAnswers(process).map(({ text }) => text)).toEqual(expectedTexts);
});

it('leaves yes-or-no answers out of the summary', () => {
  const process = buildProcess({
    fields: [
      buildField({ key: 'isUrgent', type: 'boolean' }),
      buildField(),
      buildField({ key: 'cost', type: 'number' }),
    ],
    data: { isUrgent: true, item: 'Ladder', cost: '89.9' },
  });

  expect(summarizeAnswers(process)).toBe('Ladder · 89.9');
});
