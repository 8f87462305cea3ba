import { router } from 'expo-router';

import { HELP_SECTIONS } from '@/query';
import { GroupedRow, GroupedSection, ScreenFrame, ScreenTitle, ScrollingPage } from '@/ui';

import { ExampleButton } from './components/ExampleButton';
import { ExpandableTopic } from './components/ExpandableTopic';
import { GUIDE_TOPICS } from './guideTopics';

const TEXT_ROW_DIVIDER_INSET = 16;

export function HelpScreen() {
  return (
    <ScreenFrame>
      <ScreenTitle title="Help" />
      <ScrollingPage>
        <GroupedSection
          title="Ways to search. Tap an example to try it."
          dividerInset={TEXT_ROW_DIVIDER_INSET}
        >
          {HELP_SECTIONS.map(({ title, description, examples }, index) => (
            <ExpandableTopic
              key={title}
              title={title}
              description={description}
              previewQuery={examples[0]?.query}
              isInitiallyExpanded={index === 0}
            >
              {examples.map((example) => (
                <ExampleButton key={example.query} example={example} />
              ))}
            </ExpandableTopic>
          ))}
        </GroupedSection>

        <GroupedSection title="Good to know">
          {GUIDE_TOPICS.map((topic) => (
            <ExpandableTopic key={topic.title} {...topic} />
          ))}
        </GroupedSection>

        <GroupedSection>
          <GroupedRow
            icon="sparkles-outline"
            label="Show the welcome again"
            hasChevron
            onPress={() => router.push('/welcome')}
          />
        </GroupedSection>
      </ScrollingPage>
    </ScreenFrame>
  );
}
