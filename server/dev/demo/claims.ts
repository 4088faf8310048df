import { randomUUID } from 'node:crypto';
import { Booking } from '../../src/database/models/booking.js';
import {
  Claim,
  type ClaimCategory,
  type ClaimRow,
  type ClaimStatus,
} from '../../src/database/models/claim.js';
import type { FileInfo } from '../../src/database/models/stored-file.js';
import { renderPdf, renderReceiptPhoto } from '../render-files.js';
import type { DemoCompany, PersonKey } from './company.js';
import { formatRelativeDate, getRelativeInstant } from './dates.js';
import { seedFile } from './files.js';

interface DemoClaim {
  owner: PersonKey;
  status: ClaimStatus;
  /** The day of the expense and its submission. The decision and the payment follow a day apart. */
  dayOffset: number;
  category: ClaimCategory;
  amount: string;
  currency?: string;
  description: string;
  /** Without it, the claim has no receipt. */
  merchant?: string;
  reviewNote?: string;
  isLinkedToTrip?: boolean;
}

const DEFAULT_CURRENCY = 'EUR';
const FIELD_TEAM_MEMBERS: PersonKey[] = ['jon', 'priya', 'tomas', 'ewa'];

const DEMO_CLAIMS: DemoClaim[] = [
  {
    owner: 'maya',
    status: 'draft',
    dayOffset: -1,
    category: 'meals',
    amount: '42.80',
    description: 'Lunch on site',
    merchant: 'Harbour Deli',
    isLinkedToTrip: true,
  },
  {
    owner: 'maya',
    status: 'submitted',
    dayOffset: -2,
    category: 'travel',
    amount: '86.40',
    description: 'Train to the supplier visit',
    merchant: 'Northern Rail',
  },
  {
    owner: 'maya',
    status: 'approved',
    dayOffset: -8,
    category: 'lodging',
    amount: '129.00',
    currency: 'GBP',
    description: 'Hotel for the heating trade fair',
    merchant: 'Canal Street Hotel',
  },
  {
    owner: 'maya',
    status: 'paid',
    dayOffset: -24,
    category: 'supplies',
    amount: '58.25',
    description: 'First aid kits for the vans',
    merchant: 'Safety Depot',
  },
  {
    owner: 'jon',
    status: 'draft',
    dayOffset: -1,
    category: 'travel',
    amount: '7.50',
    description: 'Parking at Elm Street Dental',
  },
  {
    owner: 'jon',
    status: 'submitted',
    dayOffset: -1,
    category: 'fuel',
    amount: '71.35',
    description: 'Diesel, fuel card declined',
    merchant: 'Ring Road Fuels',
    isLinkedToTrip: true,
  },
  {
    owner: 'jon',
    status: 'approved',
    dayOffset: -6,
    category: 'supplies',
    amount: '34.90',
    description: 'Copper fittings for Pine Bakery',
    merchant: 'Plumb Centre',
  },
  {
    owner: 'jon',
    status: 'rejected',
    dayOffset: -9,
    category: 'meals',
    amount: '96.00',
    description: 'Dinner after the night call-out',
    merchant: 'The Granary Grill',
    reviewNote: 'This receipt covers three people. Please claim your own meal only.',
  },
  {
    owner: 'jon',
    status: 'paid',
    dayOffset: -21,
    category: 'other',
    amount: '79.99',
    description: 'Replacement safety boots',
    merchant: 'Safety Depot',
  },
  {
    owner: 'tomas',
    status: 'submitted',
    dayOffset: -3,
    category: 'supplies',
    amount: '118.60',
    description: 'Circulation pump seals',
    merchant: 'Plumb Centre',
  },
  {
    owner: 'ewa',
    status: 'approved',
    dayOffset: -5,
    category: 'travel',
    amount: '23.00',
    description: 'Taxi to an emergency call-out',
    merchant: 'City Cabs',
  },
  {
    owner: 'sofia',
    status: 'submitted',
    dayOffset: -2,
    category: 'supplies',
    amount: '46.15',
    description: 'Printer toner',
    merchant: 'Paper and Ink',
  },
  {
    owner: 'anna',
    status: 'submitted',
    dayOffset: -4,
    category: 'meals',
    amount: '64.50',
    description: 'Lunch with the Harbour House owners',
    merchant: 'The Granary Grill',
  },
  {
    owner: 'anna',
    status: 'paid',
    dayOffset: -30,
    category: 'lodging',
    amount: '212.00',
    description: 'Two nights for the tender interviews',
    merchant: 'Hotel Continental',
  },
];

async function seedReceipts(
  company: DemoCompany,
  claimId: string,
  demoClaim: DemoClaim,
): Promise<FileInfo[]> {
  const { owner, merchant, category, description, amount, currency = DEFAULT_CURRENCY } = demoClaim;
  if (!merchant) {
    return [];
  }
  const total = `${currency} ${amount}`;
  const file =
    category === 'lodging'
      ? {
          name: `${merchant}.pdf`,
          content: await renderPdf(merchant, [description, `Total paid: ${total}`]),
        }
      : {
          name: `${merchant}.jpg`,
          content: await renderReceiptPhoto(merchant, category.toUpperCase(), total),
        };
  return [
    await seedFile(
      company,
      { recordType: 'claim', recordId: claimId },
      { ...file, uploader: owner },
    ),
  ];
}

function buildHistoryFields(
  { userIds }: DemoCompany,
  { owner, status, dayOffset }: DemoClaim,
): Partial<ClaimRow> {
  const createdAt = getRelativeInstant(dayOffset, '17:05');
  const submittedAt = status === 'draft' ? null : getRelativeInstant(dayOffset, '17:10');
  const reviewedAt =
    status === 'draft' || status === 'submitted'
      ? null
      : getRelativeInstant(dayOffset + 1, '09:20');
  const paidAt = status === 'paid' ? getRelativeInstant(dayOffset + 2, '14:00') : null;
  const reviewerId = FIELD_TEAM_MEMBERS.includes(owner) ? userIds.maya : userIds.priya;
  return {
    createdAt,
    submittedAt,
    reviewedAt,
    reviewerId: reviewedAt && reviewerId,
    paidAt,
    paidBy: paidAt && userIds.anna,
    updatedAt: paidAt ?? reviewedAt ?? submittedAt ?? createdAt,
  };
}

async function findLatestTripId(domainId: string, userId: string): Promise<string | undefined> {
  const trip = await Booking.findOne({
    where: { domainId, userId, status: 'finished' },
    order: [['startAt', 'DESC']],
  });
  return trip?.id;
}

export async function seedClaims(company: DemoCompany): Promise<void> {
  const domainId = company.norfieldId;
  for (const demoClaim of DEMO_CLAIMS) {
    const {
      status,
      category,
      amount,
      currency = DEFAULT_CURRENCY,
      description,
      reviewNote,
    } = demoClaim;
    const id = randomUUID();
    const userId = company.userIds[demoClaim.owner];
    await Claim.create(
      {
        ...buildHistoryFields(company, demoClaim),
        id,
        domainId,
        userId,
        status,
        category,
        amount,
        currency,
        description,
        reviewNote,
        date: formatRelativeDate(demoClaim.dayOffset),
        receipts: await seedReceipts(company, id, demoClaim),
        bookingId: demoClaim.isLinkedToTrip ? await findLatestTripId(domainId, userId) : null,
      },
      { silent: true },
    );
  }
}
