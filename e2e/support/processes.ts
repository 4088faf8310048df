/** Creates a two-step template. Its second step names `secondApprover`, or else goes to any admin. */
export function createPurchaseTemplate(adminApi, { secondApprover, ...changes } = {}) {
  return adminApi.post('/process-templates', {
    name: 'Purchase request',
    icon: 'purchase',
    fields: [{ key: 'item', label: 'Item', type: 'text', required: true }],
    steps: [
      { name: 'Team lead', approverRole: 'manager' },
      { name: 'Finance', approverRole: 'admin', approverId: secondApprover?.userId },
    ],
    ...changes,
  });
}

/** Starts an instance of a new purchase template as the company's member. */
export async function startPurchaseRequest(company, templateOptions) {
  const adminApi = await company.connectAs(company.admin);
  const memberApi = await company.connectAs(company.member);
  const template = await createPurchaseTemplate(adminApi, templateOptions);
  const { id } = await memberApi.post('/processes', {
    templateId: template.id,
    data: { item: 'Flue gas analyser' },
  });
  return { adminApi, processPath: `/processes/${id}` };
}
