import { screen } from '@testing-library/react-native';
import { buildPage } from '../../factories/accounts';
import { buildDocument, buildFolder } from '../../factories/documents';
import { respondWithError, respondWithTimeout, withholdResponse } from '../../support/fake-api';
import { fillField, pressButton, pressControl, setOnline } from '../../support/render-app';
import {
  DOCUMENTS_ROUTE,
  openDocuments,
  renderDocuments,
  runDocumentAction,
} from '../../support/render-documents';

const UPLOAD_ROUTE = 'POST /domains/*/documents';
const UPDATE_ROUTE = 'PATCH /domains/*/documents/*';

async function addEntry(label) {
  await pressButton('Add files or a folder');
  await pressButton(label);
}

it.each([
  ['No documents yet', buildPage([])],
  ['Could not load this', respondWithError(500, 'internal_error')],
  ['Not saved on this phone yet', respondWithTimeout],
])('shows the state "%s"', async (expectedTitle, handler) => {
  await renderDocuments({ routes: { [DOCUMENTS_ROUTE]: handler } });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('sorts the cached list offline', async () => {
  await renderDocuments({
    documents: [
      buildDocument({ id: 'a', name: 'visit 2.pdf' }),
      buildDocument({ id: 'b', name: 'visit 10.pdf' }),
    ],
  });
  await setOnline(false);

  await pressButton('Last updated');
  await pressControl('radio', 'Name');
  // FlashList reorders mounted rows by position only, so the list is opened again.
  await pressButton('Back');
  await openDocuments();

  expect(screen.getAllByText(/^visit/).map((text) => text.props.children)).toEqual([
    'visit 2.pdf',
    'visit 10.pdf',
  ]);
});

it('offers only Cancel on the row of a document whose new version is pending', async () => {
  await renderDocuments();

  await addEntry('Choose a file');

  expect(screen.getByRole('button', { name: /(of|for) plan\.pdf/ })).toHaveAccessibleName(
    'Cancel the upload of plan.pdf',
  );
});

it('offers no changes to a read-only document', async () => {
  const permissions = { canEdit: false, canDelete: false, canAddVersion: false };
  await renderDocuments({ documents: [buildDocument({ permissions })] });

  await pressButton('Actions for plan.pdf');

  expect(screen.getByText('Save offline')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Rename|Move|Delete|Share to a team)$/)).toBeNull();
});

it('shows a name conflict offline', async () => {
  await renderDocuments({
    documents: [buildDocument(), buildDocument({ id: 'document-2', name: 'Rota.pdf' })],
  });
  await setOnline(false);
  await runDocumentAction('Rename');

  await fillField('Name', 'rota.PDF');
  await pressButton('Save');

  expect(screen.getByText('Something with this name is already in that folder.')).toBeOnTheScreen();
});

it('does not move a document out of a restricted folder when the user declines', async () => {
  const { api, services } = await renderDocuments({
    folders: [buildFolder({ teamId: 'field' })],
    documents: [buildDocument({ folderId: 'plans' })],
  });
  services.showConfirmation.mockResolvedValue(false);
  await pressButton(/^Plans/);
  await runDocumentAction('Move');
  await pressControl('link', 'Documents');

  await pressButton('Move here');

  expect(services.showConfirmation.mock.calls[0][0].message).toContain('people outside Field team');
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('moves a document back on Undo', async () => {
  const { api } = await renderDocuments({
    folders: [buildFolder()],
    routes: { [UPDATE_ROUTE]: ({ body }) => buildDocument(body) },
  });
  await runDocumentAction('Move');
  await pressButton(/^Plans/);
  await pressButton('Move here');

  await pressButton('Undo');

  expect(api.getRequests(UPDATE_ROUTE).map(({ body }) => body.folderId)).toEqual(['plans', null]);
});

it('shares a document to the chosen team', async () => {
  const { api } = await renderDocuments();
  await runDocumentAction('Share to a team');
  await pressControl('checkbox', 'Field team');

  await pressButton('Save');

  expect(api.getRequests('PUT /domains/*/documents/document-1/shares/field')).toHaveLength(1);
});

it('opens a folder that was created offline as empty', async () => {
  await renderDocuments();
  await setOnline(false);
  await addEntry('New folder');
  await fillField('Name', 'Photos');
  await pressButton('Create folder');

  await pressButton(/^Photos/);

  expect(screen.getByText('This folder is empty')).toBeOnTheScreen();
});

it('sends an upload to another folder after its own was deleted', async () => {
  const { api } = await renderDocuments({
    folders: [buildFolder()],
    documents: [],
    routes: { [UPLOAD_ROUTE]: respondWithError(422, 'folder_unknown') },
  });
  await pressButton(/^Plans/);
  await addEntry('Choose a file');
  api.setRoutes({ [UPLOAD_ROUTE]: withholdResponse });
  await pressButton(/^plan\.pdf/);
  await pressButton('Choose a folder');
  await pressControl('link', 'Documents');

  await pressButton('Move here');

  expect(api.getRequests(UPLOAD_ROUTE)[1].body).toMatchObject({
    folderId: null,
    storageKey: 'key-2',
  });
});

it("shows the folder's files again when the search is closed", async () => {
  await renderDocuments();
  await pressButton('Search documents');
  await fillField('Search documents', 'tender');
  await screen.findByText('No matches');

  await pressButton('Close search');

  expect(screen.getByText('plan.pdf')).toBeOnTheScreen();
});
