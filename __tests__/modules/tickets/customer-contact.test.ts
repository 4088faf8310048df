import { parseCustomerContact } from '../../../src/modules/tickets/customer-contact';

it.each([
  ['(020) 7946-0321', { phoneNumber: '02079460321' }],
  ['+44 (0)20 7946 0321', { phoneNumber: '+442079460321' }],
  ['\u202a+44 7700 900148\u202c', { phoneNumber: '+447700900148' }],
  ['pine@worklane.test', { emailAddress: 'pine@worklane.test' }],
  [
    '07700 900148; pine@worklane.test',
    { phoneNumber: '07700900148', emailAddress: 'pine@worklane.test' },
  ],
  ['Flat 12, ask at reception', {}],
  ['*21*07700900148#', {}],
  [null, {}],
])('parses %j as %j', (customerContact, expectedContact) => {
  expect(parseCustomerContact(customerContact)).toEqual(expectedContact);
});
