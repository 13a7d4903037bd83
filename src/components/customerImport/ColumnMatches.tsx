import { StyleSheet } from 'react-native';
import {
  COLUMN_ROLES,
  type ColumnRole,
  type ImportPreview,
} from '../../../domain/customerImport/report';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../context/TranslationProvider';
import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from '../primitives/Flex';
import { Icon } from '../primitives/Icon';
import { Caption, Text } from '../primitives/Text';
import { Select } from '../ui/fields/Select';
import { RowGroup } from '../ui/RowGroup';

interface ColumnMatchesProps {
  columns: ImportPreview['columns'];
  /** The user's own match, which shows at once and before the server has answered. */
  chosen: ColumnRole[] | undefined;
  onChange: (roles: ColumnRole[]) => void;
}

export function ColumnMatches({ columns, chosen, onChange }: ColumnMatchesProps) {
  const { t } = useTranslation();
  const isPhone = useLayout().size === 'phone';
  const roles = chosen ?? columns.map(({ role }) => role);
  const options = COLUMN_ROLES.map((value) => ({
    value,
    label: t(`customerImport.roles.${value}`),
  }));
  return (
    <>
      <RowGroup>
        {columns.map(({ header, sample }, at) => {
          const isUsed = roles[at] !== 'skip';
          // An address book exports dozens of columns that nobody filled in.
          if (!sample && !isUsed) return null;
          const name = header || t('customerImport.unnamedColumn', { number: at + 1 });
          return (
            <Row key={at} gap="md" style={styles.match}>
              <Column fill>
                <Text weight="medium" color={isUsed ? 'text' : 'supporting'} numberOfLines={2}>
                  {name}
                </Text>
                <Caption numberOfLines={1}>{sample}</Caption>
              </Column>
              {!isPhone && (
                <Icon
                  name={isUsed ? 'arrow-forward' : 'remove'}
                  color={isUsed ? 'success' : 'supporting'}
                />
              )}
              <Select
                hideLabel
                label={name}
                options={options}
                value={roles[at]}
                onChange={(role) =>
                  onChange(roles.map((old, index) => (index === at ? role : old)))
                }
                style={styles.role}
              />
            </Row>
          );
        })}
      </RowGroup>
      <Caption>{t('customerImport.columnsHint')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  match: { paddingHorizontal: space.md, paddingVertical: space.sm },
  role: { flex: 1.4, maxWidth: 260 },
});
