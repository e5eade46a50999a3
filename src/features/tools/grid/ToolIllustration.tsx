import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';
import type { ToolId } from '../../../tool-catalog';
import { ILLUSTRATION_SHAPES, type Shape } from './illustrationShapes';

const WIDTH = 64;
const HEIGHT = 40;

function IllustrationShape({ shape }: { shape: Shape }): ReactNode {
  const color = useTheme().colors[shape.tone];
  switch (shape.type) {
    case 'rect':
      return (
        <Rect
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          rx={shape.radius}
          fill={color}
        />
      );
    case 'circle':
      return <Circle cx={shape.x} cy={shape.y} r={shape.radius} fill={color} />;
    case 'path':
      return (
        <Path
          d={shape.data}
          fill={shape.isFilled ? color : 'none'}
          stroke={color}
          strokeWidth={shape.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
  }
}

export function ToolIllustration({ toolId, scale }: { toolId: ToolId; scale: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={WIDTH * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      {ILLUSTRATION_SHAPES[toolId].map((shape, index) => (
        <IllustrationShape key={index} shape={shape} />
      ))}
    </Svg>
  );
}
