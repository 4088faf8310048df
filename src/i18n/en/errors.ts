import type { components } from '../../api/schema.generated';

const apiErrors = {
  bad_request: 'The server could not read this request. Update the app and try again.',
  validation_failed: 'The server did not accept some of the details. Check them and try again.',
  payload_too_large: 'This is too large to send.',
  limit_exceeded: 'The limit of {{limit, number}} has been reached.',
  unauthenticated: 'Your session has expired. Sign in again.',
  forbidden: 'You are not allowed to do this.',
  not_found: 'This was deleted, or you no longer have access to it.',
  id_conflict: 'This has already been saved.',
  idempotency_key_reused: 'An earlier version of this change has already been saved.',
  invalid_transition: 'Its status has changed in the meantime, so this is no longer possible.',
  rate_limited: 'Too many attempts. Wait up to 15 minutes and try again.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
  service_unavailable: 'The server is unavailable right now. Try again in a moment.',
  account_unknown:
    'We could not find this account. It must first exist on your company’s web platform.',
  account_disabled: 'This account has been disabled. Ask your IT team for help.',
  invalid_credentials: 'That password is not right.',
  invalid_refresh_token: 'Your session has expired. Sign in again.',
  code_unknown: 'Code not recognised',
  membership_required: 'You are no longer a member of this domain.',
  membership_removed: 'An admin removed you from this domain. Ask them to restore your access.',
  last_admin: 'A domain needs at least one admin. Make someone else an admin first.',
  member_unknown: 'Someone you chose is no longer a member of this domain.',
  team_unknown: 'The team you chose no longer exists.',
  manager_role_required: 'Only managers and admins can manage a team.',
} satisfies Record<components['schemas']['ErrorCode'], string>;

export const errors = {
  ...apiErrors,
  network_error: 'This needs a connection, and the server cannot be reached right now.',
  storage_failed: 'This could not be saved on your phone. Free up some storage and try again.',
  unexpected_error: 'Something went wrong. Try again.',
  server_address_missing: 'Enter your company’s server address first.',
  server_address_invalid: 'Enter an address like worklane.yourcompany.com.',
  server_address_insecure: 'The address must start with https://.',
  server_not_found:
    'No Worklane server answered at this address. Check it, and your network or VPN.',
};
