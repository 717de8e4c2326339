export { Button, TextButton, type Action } from './controls/Button';
export { Chip } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';
export { RadioRow, SwitchRow } from './controls/SelectionRows';
export { Stepper } from './controls/Stepper';
export { FieldError, TextField } from './controls/TextField';
export { Touchable } from './controls/Touchable';
export { EmptyState, ErrorState } from './feedback/EmptyState';
export { FadeInView } from './feedback/FadeInView';
export { Notice } from './feedback/Notice';
export { ListSkeleton, Skeleton, SkeletonGroup } from './feedback/Skeleton';
export { showToast, ToastHost } from './feedback/Toast';
export { useLiveRegion } from './feedback/useLiveRegion';
export { ActionBar } from './layout/ActionBar';
export { Card, Divider, ListCard } from './layout/Card';
export { DetailRow } from './layout/DetailRow';
export { FloatingTabBar } from './layout/FloatingTabBar';
export { LargeHeader, NavigationHeader, SectionHeader } from './layout/Headers';
export { ListRow } from './layout/ListRow';
export { FormScreen, Screen } from './layout/Screen';
export { useBottomClearance } from './layout/useBottomClearance';
export { useIsLargeText } from './layout/useIsLargeText';
export { useRefreshControl } from './layout/useRefreshControl';
export { ConfirmDialog } from './overlays/ConfirmDialog';
export {
  MAP_CONTROLS_HEIGHT,
  MapControls,
  MapSheet,
  SHEET_CONTENT_OFFSET,
} from './overlays/MapSheet';
export { ModalSheet } from './overlays/ModalSheet';
export { useBackButton } from './overlays/useBackButton';
export { Badge, DelayBadge, getDelayTone } from './primitives/Badge';
export { Icon, IconCircle, LiveIcon, Spinner, type IconName } from './primitives/Icon';
export { SegmentedProgress } from './primitives/SegmentedProgress';
export { Span, Text } from './primitives/Text';
export { useTheme, type ColorName, type Theme } from './theme/theme';
export { ThemeProvider } from './theme/ThemeProvider';
export { useAppFonts } from './theme/useAppFonts';
export { useNavigationTheme } from './theme/useNavigationTheme';
