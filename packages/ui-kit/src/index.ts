export { KitProvider } from './KitProvider';
export { hasLargeText } from './theme/largeText';
export { spacing, type Theme, type Tone } from './theme/themes';
export { makeStyles, useTheme } from './theme/useTheme';

export { Badge, type BadgeProps } from './basics/Badge';
export { Button, type Action, type ButtonProps } from './basics/Button';
export { Chip } from './basics/Chip';
export { Icon, RoundIcon, type IconName } from './basics/Icon';
export { IconButton, type IconButtonProps } from './basics/IconButton';
export { ProgressBar } from './basics/ProgressBar';
export { Grow, Inline, Stack } from './basics/Stack';
export { Text } from './basics/Text';
export { Touchable } from './basics/Touchable';

export { Notice } from './page/Notice';
export { Page, type PageProps } from './page/Page';
export { Revealed } from './page/reveal';
export { EmptyState, ErrorState, LoadingState, type EmptyStateProps } from './page/states';
export { TotalsFooter } from './page/TotalsFooter';

export { GroupTiles } from './lists/GroupTiles';
export { List, type ListProps } from './lists/List';
export { ListRow } from './lists/ListRow';
export { SearchField } from './lists/SearchField';
export { SectionHeader } from './lists/SectionHeader';
export { SegmentedFilter } from './lists/SegmentedFilter';
export { useSelection } from './lists/useSelection';

export { Card } from './cards/Card';
export { StatusCard } from './cards/StatusCard';
export { Tile, TileGrid } from './cards/Tile';
export { ValueRow, type ValueRowProps } from './cards/ValueRow';

export { DateField, type CalendarFieldProps } from './fields/DateField';
export { TimeField } from './fields/TimeField';
export { ChoiceChips, RadioList, type Choice, type ChoiceProps } from './fields/choices';
export { FieldMessage } from './fields/FieldFrame';
export { PickerField } from './fields/PickerField';
export { SelectField } from './fields/SelectField';
export { Stepper } from './fields/Stepper';
export { TextField, type TextFieldProps } from './fields/TextField';
export { CheckboxRow, SwitchRow, type ToggleProps } from './fields/toggles';

export { KeypadSheet } from './keypad/KeypadSheet';

export { ModalPage } from './overlays/ModalPage';
export { useActionSheet, useConfirm, useToast, type MenuAction } from './overlays/requests';
export { Sheet } from './overlays/Sheet';

export { BarChart } from './charts/BarChart';
export { StepChart } from './charts/StepChart';
