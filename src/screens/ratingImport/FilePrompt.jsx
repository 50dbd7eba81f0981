import { ActionBar } from '../../components/nav/ActionBar';
import { PageScrollView } from '../../components/nav/PageScroll';
import { PageTitle } from '../../components/nav/Screen';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';

/** The first step of an import. `formats` holds `{ title, detail }`, and `children` precede them. */
export function FilePrompt({
  title,
  formats,
  isBusy,
  onChoosePress,
  children,
}) {
  return (
    <>
      <PageScrollView>
        <PageTitle
          title={title}
          description="You’ll see what matches your library before anything changes."
        />
        {children}
        <Section title="Files that work">
          {formats.map(format => (
            <ListRow key={format.title} {...format} />
          ))}
        </Section>
      </PageScrollView>
      <ActionBar>
        <Button
          variant="primary"
          label="Choose a file"
          isBusy={isBusy}
          onPress={onChoosePress}
        />
      </ActionBar>
    </>
  );
}
