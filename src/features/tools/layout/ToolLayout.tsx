import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../../../theme';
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
  const { isLandscape } = useLayout();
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
    <AnimatedHeight>{header}</AnimatedHeight>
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
