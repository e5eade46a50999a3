import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MAX_DISPLAY_SCALE, MaxFontScaleContext, useLayout } from '../../../theme';
import type { ToolId } from '../../../tool-catalog';
import type { ToolEvaluation } from '../form/toolEvaluation';
import { AnimatedHeight } from './AnimatedHeight';
import {
  CollapsedResultHeader,
  ResultHeader,
  type ResultHeaderProps,
  useResultAnnouncement,
} from './ResultHeader';
import { ToolFrame } from './ToolFrame';
import { useHeaderCollapse } from './useHeaderCollapse';
import { useToolSave } from './useToolSave';

/** In portrait the header does not scroll, so larger text would leave no height for the form. */
const MAX_HEADER_SCALE = 1.5;

interface ToolLayoutProps<Id extends ToolId> extends Omit<
  ResultHeaderProps,
  'evaluation' | 'isSaved'
> {
  toolId: Id;
  evaluation: ToolEvaluation<Id>;
  /** Replaces Reset; null removes it. */
  navigationAction?: ReactNode;
  /** Fills the room under the result in landscape, and is not drawn in portrait. */
  landscapeChart?: ReactNode;
  /** The form. */
  children: ReactNode;
}

/** A tool screen: the live result, the form, and Save, Reset and copy. */
export function ToolLayout<Id extends ToolId>({
  toolId,
  evaluation,
  navigationAction,
  landscapeChart,
  children,
  ...headerProps
}: ToolLayoutProps<Id>): ReactNode {
  const { isCompact, isLandscape } = useLayout();
  const save = useToolSave(toolId, evaluation);
  const { isCollapsed, onFormScroll, onExpandedLayout } = useHeaderCollapse();
  useResultAnnouncement(evaluation);

  const isSaved = save.status === 'saved';
  const header = isCollapsed ? (
    <CollapsedResultHeader evaluation={evaluation} isSaved={isSaved} />
  ) : (
    <View onLayout={onExpandedLayout}>
      <ResultHeader evaluation={evaluation} isSaved={isSaved} {...headerProps} />
    </View>
  );
  const display = isLandscape ? (
    <ScrollView keyboardShouldPersistTaps="handled">
      {header}
      {landscapeChart}
    </ScrollView>
  ) : (
    <MaxFontScaleContext value={isCompact ? MAX_DISPLAY_SCALE : MAX_HEADER_SCALE}>
      <AnimatedHeight>{header}</AnimatedHeight>
    </MaxFontScaleContext>
  );

  return (
    <ToolFrame
      toolId={toolId}
      save={save}
      display={display}
      navigationAction={navigationAction}
      onScroll={onFormScroll}
    >
      {children}
    </ToolFrame>
  );
}
