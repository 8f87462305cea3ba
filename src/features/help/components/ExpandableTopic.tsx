import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, useIsLargeText, type IconName } from '@/ui';

interface ExpandableTopicProps {
  title: string;
  description: string;
  icon?: IconName;
  /** Shown beside the title while collapsed, so that the list reads as a syntax summary. */
  previewQuery?: string;
  isInitiallyExpanded?: boolean;
  /** Mounted only while expanded. */
  children?: ReactNode;
}

export function ExpandableTopic({
  title,
  description,
  icon,
  previewQuery,
  isInitiallyExpanded = false,
  children,
}: ExpandableTopicProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isLargeText = useIsLargeText();

  return (
    <View>
      <Pressable
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 px-4 py-3 active:bg-recessed"
      >
        {icon && <AppIcon name={icon} color={isExpanded ? 'primary' : undefined} />}
        <AppText weight={isExpanded ? 'semibold' : 'regular'} className="shrink">
          {title}
        </AppText>
        <View className="flex-1 items-end">
          {!isExpanded && !isLargeText && previewQuery !== undefined && (
            <AppText
              isMonospace
              size="note"
              color="primary"
              numberOfLines={1}
              className="max-w-full"
            >
              {previewQuery}
            </AppText>
          )}
        </View>
        <AppIcon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="foregroundTertiary"
        />
      </Pressable>
      {isExpanded && (
        <View className={`gap-2 pb-4 pe-4 ${icon ? 'ps-[50px]' : 'ps-4'}`}>
          <AppText size="label" color="foregroundSecondary" className="-mt-1 mb-1">
            {description}
          </AppText>
          {children}
        </View>
      )}
    </View>
  );
}
