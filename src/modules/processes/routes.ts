export type ProcessRoutes = {
  Processes: undefined;
  ProcessDetail: { processId: string };
};
