import { salesPageInputSchema, type SalesPage } from '@direct-sales/contract';
import { Button, Card, Stack, useToast } from '@direct-sales/ui-kit';
import { useRef, useState, type ReactElement } from 'react';
import { FormRefusal, FormSwitch, FormText, Loaded, ModalScreen, Screen, useAppForm } from '../../components';
import { ShareCard } from '../../components/links/ShareCard';
import { HostedPage } from '../../device/HostedPage';
import { useRead, useServerUrl, useWrite } from '../../store';
import { FeaturedProducts } from './components/FeaturedProducts';
import { SocialLinks } from './components/SocialLinks';
import { WelcomeVideo } from './components/WelcomeVideo';

export function SalesPageScreen(): ReactElement {
  return (
    <Loaded read={useRead('getSalesPage')} screenTitle="Sales page">
      {(page) => <SalesPageForm page={page} />}
    </Loaded>
  );
}

function SalesPageForm({ page }: { page: SalesPage }): ReactElement {
  const { url, socialLinks, featuredProductIds, showParties } = page;
  const toast = useToast();
  const serverUrl = useServerUrl();
  const update = useWrite('updateSalesPage');
  const [previewing, setPreviewing] = useState(false);
  const previewWanted = useRef(false);

  const uploaded = page.videoUrl?.startsWith('/');
  const form = useAppForm({
    schema: salesPageInputSchema,
    defaultValues: { videoUrl: uploaded ? null : page.videoUrl, socialLinks, featuredProductIds, showParties },
    record: page,
    async onSubmit({ videoUrl, ...rest }, sendChanges) {
      // An empty address leaves an uploaded video where it is.
      await sendChanges(!videoUrl && uploaded ? rest : { ...rest, videoUrl }, (body) => update.send({ body }));
      if (previewWanted.current) setPreviewing(true);
      else toast('Sales page saved');
    },
  });
  const { isDirty } = form.formState;

  function save(thenPreview: boolean): void {
    previewWanted.current = thenPreview;
    form.submit();
  }

  return (
    <Screen
      title="Sales page"
      onSave={() => save(false)}
      saving={form.saving}
      footer={
        <Button
          icon="eye-outline"
          label={isDirty ? 'Save and preview' : 'Preview'}
          onPress={() => (isDirty ? save(true) : setPreviewing(true))}
        />
      }
    >
      <FormRefusal form={form} />
      <ShareCard link={page} subject="Shop with me" />
      <Card title="Welcome video">
        <Stack>
          <WelcomeVideo
            videoUrl={page.videoUrl}
            onReplaced={() => form.resetField('videoUrl', { defaultValue: null })}
          />
          <FormText form={form} name="videoUrl" label="Or a video file’s address" kind="url" placeholder="https://" />
        </Stack>
      </Card>
      <Card title="Social links">
        <Stack>
          <SocialLinks form={form} />
        </Stack>
      </Card>
      <FeaturedProducts form={form} saved={page.featuredProducts} />
      <FormSwitch form={form} name="showParties" label="Show active and upcoming parties" />
      <ModalScreen visible={previewing} title="Preview" onClose={() => setPreviewing(false)}>
        <HostedPage title="Your sales page" url={serverUrl + new URL(url).pathname} />
      </ModalScreen>
    </Screen>
  );
}
