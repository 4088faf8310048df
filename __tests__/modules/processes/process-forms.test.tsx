import { screen } from '@testing-library/react-native';
import { buildField, buildTemplate } from '../../factories/processes';
import { respondWithError } from '../../support/fake-api';
import { openProcesses } from '../../support/open-processes';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  setOnline,
} from '../../support/render-app';

const CHANGED_TEMPLATE_ROUTES = {
  'POST /domains/*/processes': respondWithError(409, 'template_changed'),
  'GET /domains/*/process-templates/*': buildTemplate({
    fields: [buildField(), buildField({ key: 'supplier', label: 'Supplier' })],
  }),
};

describe('starting a process whose template has changed', () => {
  async function fillRequest() {
    const { api } = await openProcesses('Templates');
    api.setRoutes({ 'GET /domains/*/process-templates/*': buildTemplate() });
    await pressButton(/^Purchase request/);
    await fillField('Item', 'Ladder');
    api.setRoutes(CHANGED_TEMPLATE_ROUTES);
  }

  async function replayOfflineRequest() {
    await fillRequest();
    await setOnline(false);
    await pressButton('Submit for approval');
    await setOnline(true);
    await advanceTime();
  }

  it('adds the new field to the open form', async () => {
    await fillRequest();

    await pressButton('Submit for approval');

    expect(screen.getByLabelText('Supplier')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ladder')).toBeOnTheScreen();
  });

  it('shows no waiting step for a refused request', async () => {
    await replayOfflineRequest();

    expect(screen.getByText('Not started')).toBeOnTheScreen();
    expect(screen.queryByText(/^Waiting for a manager/)).not.toBeOnTheScreen();
  });

  it('reopens a request made offline with its answers and the new field', async () => {
    await replayOfflineRequest();

    await pressButton('Review');
    await pressButton('Edit');

    expect(screen.getByLabelText('Supplier')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Ladder')).toBeOnTheScreen();
  });
});

describe('editing a template', () => {
  async function openTemplate() {
    const templates = [buildTemplate({ permissions: { canEdit: true } })];
    const { api } = await openProcesses('Templates', { templates, role: 'admin' });
    await pressButton('Actions for Purchase request');
    await pressButton('Edit');
    return api;
  }

  async function saveTemplate(api) {
    await pressButton('Save');
    return api.getRequests('PATCH /domains/*/process-templates/*')[0].body;
  }

  it('sends only the renumbered steps after a move', async () => {
    const api = await openTemplate();

    await pressButton('Actions for Team lead');
    await pressButton('Move down');

    expect(await saveTemplate(api)).toEqual({
      steps: [
        expect.objectContaining({ order: 1, name: 'Finance' }),
        expect.objectContaining({ order: 2, name: 'Team lead' }),
      ],
    });
  });

  it('adds a step for a named person', async () => {
    const api = await openTemplate();

    await pressButton('Add a step');
    await fillField('Step name', 'Ordering');
    await pressButton(/^Approver/);
    await pressControl('radio', /Jon Lindqvist/);
    await pressButton('Done');

    expect((await saveTemplate(api)).steps[2]).toMatchObject({
      order: 3,
      name: 'Ordering',
      approverId: 'jon',
    });
  });

  it('removes a field', async () => {
    const api = await openTemplate();

    await pressButton('Actions for Item');
    await pressButton('Remove');

    expect(await saveTemplate(api)).toEqual({ fields: [] });
  });

  it('is not offered to a manager', async () => {
    await openProcesses('Templates');

    expect(screen.getByText('Team lead → Finance')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(New template|Actions for)/ })).toBeNull();
  });
});

it('gives a number field an iOS keypad that has a minus sign', async () => {
  const fields = [buildField({ label: 'Balance', type: 'number' })];
  await openProcesses('Templates', { templates: [buildTemplate({ fields })] });

  await pressButton(/^Purchase request/);

  expect(screen.getByLabelText('Balance')).toHaveProp('keyboardType', 'numbers-and-punctuation');
});
