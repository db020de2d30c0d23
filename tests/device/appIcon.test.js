jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(() => null),
  setAlternateAppIcon: jest.fn(),
}));

let appIcon;
let library;

// The adapter remembers its last change, so each test loads a new copy.
beforeEach(() => {
  jest.resetModules();
  library = require('expo-alternate-app-icons');
  ({ appIcon } = require('../../services/device/appIcon'));
});

describe('appIcon', () => {
  it('reports Default when no alternate icon is set', async () => {
    expect(await appIcon.getIconId()).toBe('Default');
  });

  it.each([
    ['MaineFlag', 'MaineFlag'],
    ['Default', null],
  ])('passes %s to the library as %s', async (iconId, expectedName) => {
    await appIcon.setIcon(iconId);

    expect(library.setAlternateAppIcon).toHaveBeenCalledWith(expectedName);
  });

  it('reports the new icon while the activity still has the old one', async () => {
    await appIcon.setIcon('Moose');

    expect(await appIcon.getIconId()).toBe('Moose');
  });

  it('refuses a second change while the activity still has the old icon', async () => {
    await appIcon.setIcon('Moose');

    await expect(appIcon.setIcon('Puffin')).rejects.toMatchObject({ code: 'restart_required' });
  });

  it('allows a second change once the system reports the first', async () => {
    await appIcon.setIcon('Moose');
    library.getAppIconName.mockReturnValue('Moose');

    await appIcon.setIcon('Puffin');

    expect(library.setAlternateAppIcon).toHaveBeenLastCalledWith('Puffin');
  });
});
