import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Box } from '../platform/elements';
import type { Tone } from './text';
import { useColors } from './theme';

/** Import one by one, as `lucide-react-native/icons/plus`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  readonly glyph: Glyph;
  readonly tone?: Tone;
  readonly size?: number;
}

/** Always decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ glyph: Shape, tone = 'accent', size = 20 }: IconProps): ReactElement {
  return (
    <Box aria-hidden>
      <Shape color={useColors()[tone]} size={size} />
    </Box>
  );
});
