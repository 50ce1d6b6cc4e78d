import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function ResetPasswordScreen(): ReactElement {
  return <Screen title="Reset password" />;
}
