import fc from 'fast-check';
import isEqual from 'fast-deep-equal';

import { ApiError, OfflineError } from '@/api/errors';
import { createDocument, getContent } from '@/lib/sync/document';
import { mergeContent } from '@/lib/sync/mergeContent';
import { createDocumentStore } from '@/store/documentStore';

import { receiveVersions } from './receiveVersions';
import { uploadDocument } from './uploadDocument';

const ID = 'document';
const INITIAL_VERSION = { revision: 1, content: { shared: '', own0: '', own1: '', items: [] }, metadata: null };
const RULES = { mergeVersions: mergeContent, shouldHoldEdits: () => false };
const OPTIONS = { seed: 20270110, numRuns: 300 };

/** The server's contract for one document: a revision check that accepts a retry of the stored content. */
function createServer() {
  const server = {
    version: INITIAL_VERSION,
    saveContent(content, baseRevision) {
      if (isEqual(content, server.version.content)) return server.version;
      if (baseRevision !== server.version.revision) {
        throw new ApiError(409, { code: 'revision_conflict', current: server.version });
      }
      server.version = { revision: baseRevision + 1, content, metadata: null };
      return server.version;
    },
  };
  return server;
}

function createDevice(index, server) {
  const store = createDocumentStore(`device${index}`, RULES);
  store.setRecord(ID, createDocument(ID, INITIAL_VERSION));
  const createEndpoint = (fault) => ({
    store,
    parseCurrent: (current) => current,
    handleGone: () => undefined,
    async uploadContent(_id, content, base) {
      if (fault === 'requestLost') throw new OfflineError();
      const version = server.saveContent(content, base.revision);
      if (fault === 'responseLost') throw new OfflineError();
      return version;
    },
  });
  return {
    edit: (edit) => store.editContent(ID, edit),
    upload: (fault) =>
      uploadDocument(createEndpoint(fault), ID).catch((error) => expect(error).toBeInstanceOf(OfflineError)),
    download: () => receiveVersions(createEndpoint(), { [ID]: server.version }),
    getDocument: () => store.getRecord(ID),
  };
}

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.constantFrom(0, 1),
    action: fc.constantFrom(
      'editOwn',
      'clearOwn',
      'editShared',
      'addItem',
      'removeItem',
      'upload',
      'download',
      'requestLost',
      'responseLost',
    ),
  }),
  { maxLength: 40, size: 'max' },
);

/** Applies `steps`, syncs both devices, and returns them with the edits that no other edit competed with. */
async function runSteps(steps) {
  const server = createServer();
  const devices = [createDevice(0, server), createDevice(1, server)];
  const expected = { own: ['', ''], itemIds: [[], []], sharedText: '' };

  for (const [stepIndex, { deviceIndex, action }] of steps.entries()) {
    const device = devices[deviceIndex];
    const value = `value-${stepIndex}`;
    if (action === 'editOwn' || action === 'clearOwn') {
      expected.own[deviceIndex] = action === 'editOwn' ? value : '';
      device.edit((content) => ({ ...content, [`own${deviceIndex}`]: expected.own[deviceIndex] }));
    } else if (action === 'editShared') {
      expected.sharedText = value;
      device.edit((content) => ({ ...content, shared: value }));
    } else if (action === 'addItem') {
      expected.itemIds[deviceIndex].push(value);
      device.edit((content) => ({ ...content, items: [...content.items, { id: value }] }));
    } else if (action === 'removeItem') {
      const removedId = expected.itemIds[deviceIndex].pop();
      device.edit((content) => ({ ...content, items: content.items.filter(({ id }) => id !== removedId) }));
    } else if (action === 'download') {
      device.download();
    } else {
      await device.upload(action);
    }
  }
  for (const device of devices) await device.upload();
  devices.forEach((device) => device.download());
  return { server, documents: devices.map((device) => device.getDocument()), expected };
}

function checkInterleavings(check) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => check(await runSteps(steps))),
    OPTIONS,
  );
}

test('any interleaving of edits, syncs and lost messages converges', () =>
  checkInterleavings(({ server, documents }) => {
    expect(documents.map(getContent)).toEqual([server.version.content, server.version.content]);
  }));

test('any interleaving keeps the last edit of a field that only one device changed', () =>
  checkInterleavings(({ server, expected }) => {
    expect([server.version.content.own0, server.version.content.own1]).toEqual(expected.own);
  }));

test('any interleaving keeps every addition and every removal of an item', () =>
  checkInterleavings(({ server, expected }) => {
    expect(server.version.content.items.map(({ id }) => id).sort()).toEqual(expected.itemIds.flat().sort());
  }));

test('the newest text of a field that both devices changed is either stored or offered', () =>
  checkInterleavings(({ server, documents, expected }) => {
    const offeredTexts = documents.flatMap(({ conflicts }) => conflicts.map(({ remoteValues }) => remoteValues.shared));
    expect([server.version.content.shared, ...offeredTexts]).toContain(expected.sharedText);
  }));

test('a device never conflicts with its own unanswered upload', () =>
  checkInterleavings(({ documents }) => {
    const fields = documents.flatMap(({ conflicts }) => conflicts.map(({ field }) => field));
    expect(fields.filter((field) => field !== 'shared')).toEqual([]);
  }));
