import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';
import { MenuButton } from '../../../Components/dialogs/MenuButton';
import { Header } from '../../../Components/layout/Header';
import { capitalize } from '../../../engine/text/capitalize';
import { useLayout } from '../../../theme/useLayout';
import { useProject } from '../queries/workspaceHooks';
import { ReplayButton } from './ReplayButton';
import type { ToolbarItem } from './SectionContext';
import { useGoBack } from './useGoBack';

const MIN_WIDTH_FOR_TOOLBAR_LABELS = 1100;
const MAX_NAME_LENGTH_BEFORE_SUBTITLE = 12;

export type SectionHeaderProps = {
  title: string;
  /** A short status in lower case. On a phone it follows the project's name, or replaces a long one. */
  subtitle?: string;
  /** A small Button that is shown in place of Replay. */
  primaryButton?: ReactNode;
  /** The page's own entries in the header's menu. */
  menuItems?: MenuItem[];
};

function formatCompactSubtitle(
  projectName: string,
  status: string | undefined,
  isNarrow: boolean,
): string {
  if (!status) {
    return projectName;
  }
  const canShowBoth = !isNarrow && projectName.length <= MAX_NAME_LENGTH_BEFORE_SUBTITLE;
  return canShowBoth ? `${projectName} · ${status}` : capitalize(status);
}

export function SectionHeader({
  title,
  subtitle,
  primaryButton,
  menuItems = [],
  toolbarItems,
}: SectionHeaderProps & { toolbarItems: ToolbarItem[] }): ReactElement {
  const closePage = useGoBack();
  const project = useProject();
  const { isCompact, isNarrow } = useLayout();
  const { width, fontScale } = useWindowDimensions();
  const lastButton = primaryButton || <ReplayButton />;

  const buttonItems = toolbarItems.filter(item => !isCompact && !item.isMenuOnly);
  const items = [...menuItems, ...toolbarItems.filter(item => !buttonItems.includes(item))].map(
    (item, index) => ({
      ...item,
      startsGroup: item.startsGroup || (index > 0 && index === menuItems.length),
    }),
  );

  if (isCompact) {
    return (
      <Header
        title={title}
        subtitle={formatCompactSubtitle(project.name, subtitle, isNarrow)}
        onBack={closePage}
        buttons={lastButton}
        iconButtons={<MenuButton label="More actions" title={project.name} items={items} />}
      />
    );
  }

  const isLabelHidden = width < MIN_WIDTH_FOR_TOOLBAR_LABELS * fontScale;
  return (
    <Header
      isLarge
      title={title}
      subtitle={subtitle && capitalize(subtitle)}
      buttons={
        <>
          {buttonItems.map(item => (
            <Button
              key={item.label}
              {...item}
              size="small"
              variant="secondary"
              isLabelHidden={isLabelHidden}
            />
          ))}
          {lastButton}
        </>
      }
      iconButtons={<MenuButton label="More actions" title={title} items={items} />}
    />
  );
}
