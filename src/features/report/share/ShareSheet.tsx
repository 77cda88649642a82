import type { SkCanvas } from '@shopify/react-native-skia';
import ImageIcon from 'lucide-react-native/icons/image';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Share from 'lucide-react-native/icons/share';
import Video from 'lucide-react-native/icons/video';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listFlaggedRepIndices } from '@/analysis/repValues';
import type { SetReport } from '@/analysis/setReport';
import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { clamp } from '@/math/clamp';
import { toPlainText } from '@/reportText/richText';
import { Button } from '@/ui/controls/Button';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { getFigureRenderer } from '@/ui/figure/getFigureRenderer';
import { rasterizeDrawing } from '@/ui/figure/rasterizeDrawing';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { Column, Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { shareCardImage, shareSetVideo } from '@/useCases/filming/shareSet';
import { computeFrameBounds } from '../comparison/frameSamples';
import type { FilmedSet } from '../filmedSet';
import { TimelineSlider } from '../video/RepTimeline';
import { CARD_PIXEL_RATIO, CARD_SIZE } from './cardCanvas';
import { CardPreview } from './CardPreview';
import { CARD_STAGE } from './drawCardFrame';
import { drawFindingCard } from './drawFindingCard';
import { drawSetCard } from './drawSetCard';
import { loadCardFonts } from './loadCardFonts';
import { useCards } from './useCards';
import { useVideoFrame } from './useVideoFrame';

const CARD_OPTIONS = [
  { label: 'Set', value: false },
  { label: 'Finding', value: true },
];
const PICTURE_OPTIONS = [
  { label: 'Figure', icon: PersonStanding, value: false },
  { label: 'Video frame', icon: ImageIcon, value: true },
];
/** The height of the sheet's title and main button, and that of each further control. */
const FIXED_HEIGHT = 180;
const CONTROL_HEIGHT = 60;
const MIN_PREVIEW_WIDTH = 170;
const FRAME_STEP_MS = 300;

export interface SharedSet {
  filmedSet: FilmedSet;
  report: SetReport;
  source: OverlaySource | null;
}

/** Returns the largest width of the card that leaves room for controlCount controls. */
function usePreviewWidth(controlCount: number): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = height - top - bottom - FIXED_HEIGHT - controlCount * CONTROL_HEIGHT;
  const maxWidth = Math.min(CARD_SIZE.width, width - 2 * GUTTER);
  return Math.round(
    clamp((freeHeight * CARD_SIZE.width) / CARD_SIZE.height, MIN_PREVIEW_WIDTH, maxWidth),
  );
}

function encodeCard(drawCard: (canvas: SkCanvas) => void): Uint8Array {
  const image = rasterizeDrawing(
    getFigureRenderer().skia,
    CARD_SIZE,
    CARD_PIXEL_RATIO,
    drawCard,
    true,
  );
  const bytes = image.encodeToBytes();
  image.dispose();
  return bytes;
}

export function ShareSheet({
  filmedSet,
  report,
  source,
  onClose,
}: SharedSet & { onClose(): void }): ReactNode {
  const { set, videoUri } = filmedSet;
  const { setCard, findingCard } = useCards(filmedSet, report, source);
  const [isFindingSelected, setIsFindingSelected] = useState(false);
  const [isFrameSelected, setIsFrameSelected] = useState(false);
  const [selectedTimeMs, setSelectedTimeMs] = useState<number | null>(null);
  const shownFinding = isFindingSelected ? findingCard : null;
  const hasFrameOption = videoUri !== null && source !== null;
  const isFrameShown = hasFrameOption && isFrameSelected;

  const timeMs =
    selectedTimeMs ??
    shownFinding?.comparison.subject.keyTimeMs ??
    report.reps[report.bestRepIndex ?? 0]?.bottomMs ??
    0;
  const frame = useVideoFrame(isFrameShown ? videoUri : null, timeMs);
  const { data: fontProvider, isError: haveFontsFailed } = useAppQuery(
    ['cardFonts'],
    loadCardFonts,
    { isStatic: true },
  );

  const drawCard = useMemo(() => {
    const image = isFrameShown ? frame?.image : null;
    if (!fontProvider || (isFrameShown && !image)) return null;
    const bounds = frame && source && computeFrameBounds(source, [frame], CARD_STAGE);
    const picture =
      image && bounds ? { image, bounds: { ...bounds, y: bounds.y + CARD_STAGE.y } } : null;
    return (canvas: SkCanvas): void => {
      const context = { canvas, renderer: getFigureRenderer(), fonts: fontProvider };
      if (shownFinding) drawFindingCard(context, shownFinding, picture);
      else drawSetCard(context, setCard, picture);
    };
  }, [fontProvider, isFrameShown, frame, source, shownFinding, setCard]);

  const cardSharing = useAction(async (services) => {
    if (drawCard) await shareCardImage(services, encodeCard(drawCard));
  }, 'The card could not be shared.');
  const videoSharing = useAction(
    (services) => shareSetVideo(services, set),
    'The video could not be shared.',
  );

  const controlCount = [findingCard, hasFrameOption, isFrameShown, videoUri].filter(Boolean).length;
  const previewWidth = usePreviewWidth(controlCount);
  const frameError =
    isFrameShown && frame?.image === null
      ? 'This frame could not be read. Choose another, or use the figure.'
      : null;
  const description = shownFinding
    ? [shownFinding.title, toPlainText(shownFinding.headline), toPlainText(shownFinding.sentence)]
    : [
        setCard.exerciseName,
        setCard.loadText,
        setCard.recordLabel,
        ...setCard.statistics.map(({ value, label }) => `${value} ${label}`),
      ];
  return (
    <BottomSheet
      title="Share this set"
      onClose={onClose}
      actions={
        <Column>
          <Button
            label="Share card"
            icon={Share}
            isLoading={cardSharing.isPending}
            isDisabled={!drawCard || (isFrameShown && frame?.timeMs !== timeMs)}
            onPress={cardSharing.run}
          />
          {videoUri !== null && (
            <Button
              variant="plain"
              label="Share original video"
              icon={Video}
              isLoading={videoSharing.isPending}
              onPress={videoSharing.run}
            />
          )}
        </Column>
      }
    >
      <Column gap={SPACING.sm}>
        <CardPreview
          width={previewWidth}
          drawCard={drawCard}
          errorMessage={
            haveFontsFailed ? 'The card could not be drawn. Close this and try again.' : frameError
          }
          accessibilityLabel={description.filter(Boolean).join(', ')}
        />
        {isFrameShown && (
          <Row>
            <TimelineSlider
              timeMs={timeMs}
              onSeek={setSelectedTimeMs}
              stepMs={FRAME_STEP_MS}
              reps={report.reps}
              flaggedRepIndices={
                findingCard
                  ? listFlaggedRepIndices(report, findingCard.comparison.result.metric)
                  : []
              }
              durationMs={set.videoDurationMs ?? report.reps.at(-1)?.endMs ?? 0}
            />
          </Row>
        )}
        {findingCard && (
          <SegmentedControl
            label="Card"
            options={CARD_OPTIONS}
            value={isFindingSelected}
            onChange={setIsFindingSelected}
          />
        )}
        {hasFrameOption && (
          <SegmentedControl
            label="Picture"
            options={PICTURE_OPTIONS}
            value={isFrameSelected}
            onChange={setIsFrameSelected}
          />
        )}
      </Column>
    </BottomSheet>
  );
}
