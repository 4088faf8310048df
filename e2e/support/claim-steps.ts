import { buildPhotoFile, uploadFile } from './files';

/** Creates a draft with a receipt as the user of `api`. */
export async function createClaim(api, fields) {
  return api.post('/claims', {
    date: '2027-03-01',
    category: 'meals',
    amount: '42.80',
    currency: 'EUR',
    description: 'Lunch on site',
    receiptKeys: [await uploadFile(api, await buildPhotoFile())],
    ...fields,
  });
}

export async function fillClaimForm(app, { amount, description }) {
  await app.getField('Amount').fill(amount);
  await app.selectOption('Travel');
  await app.getField('Description').fill(description);
}

export async function addReceipt(app) {
  await app.pressButton('Add a receipt');
  await app.pickFiles('Choose from photos', [await buildPhotoFile('receipt.jpg')]);
  await app.getButton('Remove receipt.jpg').waitFor();
}
