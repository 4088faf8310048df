export type DomainRoutes = {
  DomainPicker: undefined;
  Domains: undefined;
  Administration: undefined;
};
