export function buildClaim(fields) {
  return {
    id: 'claim-1',
    domainId: 'norfield',
    userId: 'maya',
    date: '2027-01-08',
    category: 'meals',
    amount: '42.80',
    currency: 'EUR',
    description: 'Lunch on site',
    receiptKeys: ['key-1'],
    receipts: [{ storageKey: 'key-1', name: 'lunch.jpg', mime: 'image/jpeg', sizeBytes: 1000 }],
    bookingId: null,
    status: 'draft',
    hasReviewer: true,
    withdrawals: [],
    submittedAt: null,
    reviewerId: null,
    reviewNote: null,
    reviewedAt: null,
    paidBy: null,
    paidAt: null,
    createdAt: '2027-01-08T12:00:00.000Z',
    updatedAt: '2027-01-08T12:00:00.000Z',
    permissions: { canEdit: true, canReview: false, canMarkPaid: false },
    ...fields,
  };
}

export function buildSubmittedClaim(fields) {
  return buildClaim({ status: 'submitted', submittedAt: '2027-01-08T13:00:00.000Z', ...fields });
}

/** A submitted claim of `jon`, as his reviewer receives it. */
export function buildColleagueClaim(fields) {
  return buildSubmittedClaim({
    userId: 'jon',
    permissions: { canEdit: false, canReview: true, canMarkPaid: false },
    ...fields,
  });
}
