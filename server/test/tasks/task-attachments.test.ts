import { describe, expect, it } from 'vitest';
import { downloadFile, uploadFile } from '../factories/files.js';
import { createMember } from '../factories/members.js';
import { createTask } from '../factories/tasks.js';

async function createAttachment() {
  const member = await createMember();
  const colleague = await createMember({ domain: member.domain, role: 'manager' });
  const taskPath = `/tasks/${(await createTask({ creator: member })).id}`;
  const response = await member.client.post(`${taskPath}/attachments`, {
    storageKey: await uploadFile(member),
  });
  return { member, colleague, taskPath, attachment: response.body.attachments[0] };
}

describe('task attachments', () => {
  it('lets every member download an attachment', async () => {
    const { colleague, attachment } = await createAttachment();

    expect((await downloadFile(colleague, attachment.storageKey)).status).toBe(200);
  });

  it('hides an attachment from another domain', async () => {
    const { attachment } = await createAttachment();

    expect((await downloadFile(await createMember(), attachment.storageKey)).status).toBe(404);
  });

  it('ends access when the attachment is removed', async () => {
    const { member, colleague, taskPath, attachment } = await createAttachment();

    await member.client.delete(`${taskPath}/attachments/${attachment.id}`);

    expect((await downloadFile(colleague, attachment.storageKey)).status).toBe(404);
  });

  it('ends access when the task is deleted', async () => {
    const { member, colleague, taskPath, attachment } = await createAttachment();

    await member.client.delete(taskPath);

    expect((await downloadFile(colleague, attachment.storageKey)).status).toBe(404);
  });

  it("refuses someone else's upload", async () => {
    const { member, colleague, taskPath } = await createAttachment();

    const response = await colleague.client.post(`${taskPath}/attachments`, {
      storageKey: await uploadFile(member),
    });

    expect(response.body.code).toBe('file_unknown');
  });

  it('refuses attachment 21', async () => {
    const { member, attachment } = await createAttachment();
    const task = await createTask({ creator: member, attachments: Array(20).fill(attachment) });

    const response = await member.client.post(`/tasks/${task.id}/attachments`, {
      storageKey: attachment.storageKey,
    });

    expect(response.body.code).toBe('limit_exceeded');
  });
});
