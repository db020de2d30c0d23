import { readFileSync } from 'node:fs';
import { requireNativeModule } from 'expo';
import { appleShiftSurfaces } from '../../services/device/appleShiftSurfaces';
import { buildSession } from '../shiftSurfaces/buildSession';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const SWIFT_SOURCE = readFileSync('modules/shift-surfaces/ShiftSurfaces.swift', 'utf8');
let nativeModule;

function listSwiftNames(componentName) {
  const matches = SWIFT_SOURCE.matchAll(new RegExp(`\\b${componentName}\\("(\\w+)"\\)`, 'g'));
  return [...matches].map(([, name]) => name);
}

// The mock has only the module name and the functions that the Swift source declares.
beforeEach(() => {
  const functionNames = [...listSwiftNames('AsyncFunction'), 'addListener'];
  nativeModule = Object.fromEntries(functionNames.map((name) => [name, jest.fn()]));
  requireNativeModule.mockImplementation((name) =>
    listSwiftNames('Name').includes(name) ? nativeModule : null,
  );
});

describe('appleShiftSurfaces', () => {
  it('passes the session to Swift as JSON text', async () => {
    await appleShiftSurfaces.saveSession(buildSession());

    expect(JSON.parse(nativeModule.saveSession.mock.lastCall[0])).toEqual(buildSession());
  });

  it('clears the native session', async () => {
    await appleShiftSurfaces.clearSession();

    expect(nativeModule.clearSession).toHaveBeenCalledWith();
  });

  it('parses the outbox from JSON text', async () => {
    nativeModule.listOutboxEntries.mockResolvedValue('[{"userId":"user-1","action":{"id":"a"}}]');

    expect(await appleShiftSurfaces.listOutboxEntries()).toEqual([
      { userId: 'user-1', action: { id: 'a' } },
    ]);
  });

  it('deletes an outbox entry by its action id', async () => {
    await appleShiftSurfaces.deleteOutboxEntry('action-1');

    expect(nativeModule.deleteOutboxEntry).toHaveBeenCalledWith('action-1');
  });

  it('refreshes on the event that the Swift module declares', () => {
    const onRefresh = jest.fn();

    appleShiftSurfaces.registerHandlers({ onRefresh });

    expect(nativeModule.addListener).toHaveBeenCalledWith(listSwiftNames('Events')[0], onRefresh);
  });
});
