import { Fragment, useState } from 'react';
import { Screen, ScreenScrollView } from '../../components/common';
import AppIconImage, { ICON_CORNER_RATIO } from '../../components/settings/AppIconImage';
import OptionTile from '../../components/settings/OptionTile';
import { Card, ConfirmDialog, Grid, SectionTitle } from '../../components/ui';
import APP_ICONS from '../../config/appIcons.json';
import { useChangeAppIcon, useCurrentAppIcon } from '../../hooks/settings/useAppIcon';
import { useDevice } from '../../hooks/useDevice';
import { useLayout } from '../../hooks/useLayout';

const GROUPS = [...new Set(APP_ICONS.map(({ group }) => group))];
const FOUR_COLUMN_MIN_WIDTH = 360;

export default function AppIconScreen() {
  const { closesAppOnChange } = useDevice().appIcon;
  const { isTablet, screenWidth, fontScale } = useLayout();
  const currentIcon = useCurrentAppIcon();
  const { mutate: changeIcon, isPending } = useChangeAppIcon();
  const [unconfirmedIcon, setUnconfirmedIcon] = useState(null);
  const iconSize = isTablet ? 84 : 62;
  const fittingColumnCount = Math.floor((4 * screenWidth) / fontScale / FOUR_COLUMN_MIN_WIDTH);
  const columnCount = Math.max(2, Math.min(4, fittingColumnCount));

  function handleSelect(icon) {
    if (icon === currentIcon) return;
    if (closesAppOnChange) setUnconfirmedIcon(icon);
    else changeIcon(icon.id);
  }

  function handleConfirm() {
    changeIcon(unconfirmedIcon.id);
    setUnconfirmedIcon(null);
  }

  function renderIcon(icon) {
    return (
      <OptionTile
        key={icon.id}
        label={icon.label}
        isSelected={icon === currentIcon}
        borderRadius={iconSize * ICON_CORNER_RATIO}
        disabled={isPending}
        onPress={() => handleSelect(icon)}
      >
        <AppIconImage iconId={icon.id} size={iconSize} />
      </OptionTile>
    );
  }

  return (
    <Screen title="App icon" subtitle="Pick one for your home screen">
      <ScreenScrollView role="radiogroup" aria-label="App icons">
        {GROUPS.map((group) => (
          <Fragment key={group}>
            <SectionTitle>{group}</SectionTitle>
            <Card>
              <Grid columnCount={columnCount}>
                {APP_ICONS.filter((icon) => icon.group === group).map(renderIcon)}
              </Grid>
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={unconfirmedIcon !== null}
        title={`Use the ${unconfirmedIcon?.label} icon?`}
        message="Respruce may close to make the change, and you may need to add it to your home screen again."
        confirmLabel="Change icon"
        onConfirm={handleConfirm}
        onCancel={() => setUnconfirmedIcon(null)}
      />
    </Screen>
  );
}
