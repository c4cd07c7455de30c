import { Column } from '../ui/Layout';
import { MenuCard } from '../ui/MenuCard';
import { Text } from '../ui/Text';

export function SettingsSection({ title, description, children }) {
  return (
    <Column gap="sm">
      <Column>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {description && (
          <Text variant="footnote" color="onSurfaceVariant">
            {description}
          </Text>
        )}
      </Column>
      <MenuCard>{children}</MenuCard>
    </Column>
  );
}
