import type { Audit } from '../check/audit';

export const auditCredit: Audit = () => ({ seeOrder() {}, async finish() {} });
