export type ClaimRoutes = {
  Claims: undefined;
  ClaimDetail: { claimId: string };
  /** Edits `claimId`, or creates a claim, prefilled from the trip `bookingId` if that is given. */
  ClaimForm: { claimId?: string; bookingId?: string };
};
