import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** Aligns a divider with the text of a `GroupedRow` that has an icon. */
const ICON_ROW_DIVIDER_INSET = 50;

interface SectionHeadingProps {
  title: string;
  /** A control at the end of the heading's line. */
  accessory?: ReactNode;
}

export function SectionHeading({ title, accessory }: SectionHeadingProps) {
  return (
    <View className="flex-row items-center justify-between px-1 pb-2">
      <AppText role="heading" size="label" color="foregroundSecondary" className="shrink">
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

export function RowDivider({ inset = ICON_ROW_DIVIDER_INSET }: { inset?: number }) {
  return <View className="h-px bg-divider" style={{ marginStart: inset }} />;
}

interface GroupedSectionProps extends Partial<SectionHeadingProps> {
  footer?: string;
  dividerInset?: number;
  /** Rows. A divider goes between each two. */
  children: ReactNode;
}

export function GroupedSection({
  title,
  accessory,
  footer,
  dividerInset,
  children,
}: GroupedSectionProps) {
  return (
    <View>
      {title !== undefined && <SectionHeading title={title} accessory={accessory} />}
      <View className="overflow-hidden rounded-block bg-container">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
            {index > 0 && <RowDivider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText size="note" color="foregroundTertiary" className="px-1 pt-2">
          {footer}
        </AppText>
      )}
    </View>
  );
}
