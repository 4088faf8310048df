export type ClaimRoutes = {
  Claims: undefined;
  ClaimDetail: { claimId: string };
  /**
   * Edits `claimId`, or creates a claim: prefilled from the trip `bookingId`, as a revision of
   * `rejectedClaimId`, or empty.
   */
  ClaimForm: { claimId?: string; bookingId?: string; rejectedClaimId?: string };
};
