import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { RADIUS, SHADOWS, SPACING, type Tone, TONES } from '../../constants/theme';
import { createStyleHook, useColors } from '../../contexts/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useTransitionStyle } from '../../hooks/useTransitionStyle';
import {
  calculateProximityLayout,
  type Point,
  type ProximityInput,
  type ProximityLayout,
  SITE_PIN_HEIGHT,
} from '../../services/location/proximityLayout';
import { Icon, LogoPin, Text } from '../ui';

const MARKER_SIZE = 120;

/** Centres its children on `point`, and animates them to a new one. */
function Marker({ point, children }: PropsWithChildren<{ point: Point }>) {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle('transform');
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return (
    <Animated.View style={[styles.marker, { transform }, transitionStyle]}>
      {children}
    </Animated.View>
  );
}

function Shapes({ layout, tone }: { layout: ProximityLayout; tone: Tone }) {
  const colors = useColors();
  const { center, radius, ringRadii, dot } = layout;
  const circleTone = TONES[tone === 'success' ? 'success' : 'primary'];
  const dotColor = colors[TONES[tone].foreground];
  return (
    <>
      {ringRadii.map((ringRadius, index) => (
        <Circle
          key={index}
          cx={center.x}
          cy={center.y}
          r={ringRadius}
          fill="none"
          stroke={colors.divider}
        />
      ))}
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill={colors[circleTone.background]}
        stroke={colors[circleTone.foreground]}
        strokeWidth={1.5}
      />
      {dot && (
        <>
          <Circle cx={dot.x} cy={dot.y} r={dot.haloRadius} fill={dotColor} fillOpacity={0.16} />
          <Line
            x1={center.x}
            y1={center.y}
            x2={dot.x}
            y2={dot.y}
            stroke={dotColor}
            strokeWidth={2}
            strokeDasharray="2 6"
            strokeLinecap="round"
          />
        </>
      )}
    </>
  );
}

interface ProximityDiagramProps extends Pick<ProximityInput, 'site' | 'position'> {
  /** Names the dot. */
  positionLabel: string;
  /** The colour of the dot. `success` also colours the permitted circle. */
  tone: Tone;
  height?: number;
}

/** The site, its permitted radius and a position at true bearing. It needs no map tiles. */
export function ProximityDiagram({
  site,
  position,
  positionLabel,
  tone,
  height = 216,
}: ProximityDiagramProps) {
  const { t } = useTranslation();
  const { formatMetres } = useFormatters();
  const colors = useColors();
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.lg);
  const layout = calculateProximityLayout({ site, position, width, height });
  const { center, radiusLabel, dot } = layout;
  const radiusText = formatMetres(site.radiusM);
  const dotColor = TONES[tone].foreground;

  return (
    <View
      accessible
      role="img"
      aria-label={t('submitCheck.diagram.label', { radius: radiusText })}
      // A screen that is covered by another one can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.frame, { height }]}
    >
      <Svg width="100%" height={height}>
        <Shapes layout={layout} tone={tone} />
      </Svg>
      <View style={styles.northMark}>
        <Icon icon={Navigation2} color="textMuted" size={16} />
        <Text variant="badge" color="textMuted" maxFontSizeMultiplier={1}>
          {t('submitCheck.diagram.north')}
        </Text>
      </View>
      <Marker point={radiusLabel}>
        <View style={styles.radiusLabel}>
          <Text variant="badge" color="textMuted" maxFontSizeMultiplier={1}>
            {radiusText}
          </Text>
        </View>
      </Marker>
      <Marker point={{ x: center.x, y: center.y - SITE_PIN_HEIGHT / 2 }}>
        <LogoPin height={SITE_PIN_HEIGHT} />
      </Marker>
      {dot && (
        <>
          <Marker point={dot}>
            <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
          </Marker>
          <Marker point={dot.label}>
            <Text variant="badge" color={dotColor} maxFontSizeMultiplier={1}>
              {positionLabel}
            </Text>
          </Marker>
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  northMark: { position: 'absolute', top: SPACING.md, left: SPACING.md, alignItems: 'center' },
  marker: {
    position: 'absolute',
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radiusLabel: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
  },
}));
