import { Badge } from '../../ui/badge';

export const Discount = ({ pct }: { pct: number }) => pct > 0 && <Badge tone="good" label={`${pct}% off`} />;
