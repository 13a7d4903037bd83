import { radius } from '../../constants/tokens';
import { themedStyles } from '../../hooks/themedStyles';
import { Column, Row, type FlexProps } from '../primitives/Flex';

/** The white well inside a card that holds its key facts. */
export function Inset({ row, style, ...props }: FlexProps & { row?: boolean }) {
  const Layout = row ? Row : Column;
  return <Layout gap="sm" padding="md" {...props} style={[useStyles().inset, style]} />;
}

const useStyles = themedStyles(({ colors }) => ({
  inset: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
}));
