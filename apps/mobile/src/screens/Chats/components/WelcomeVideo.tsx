import { MAX_VIDEO_BYTES } from '@direct-sales/contract';
import { Button, Grow, Inline, ProgressBar } from '@direct-sales/ui-kit';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShowError } from '../../../components';
import { files } from '../../../device/files';
import { useServerUrl, useWrite } from '../../../store';

interface Props {
  videoUrl: string | null;
  /** An upload or a removal has replaced whatever address the video had. */
  onReplaced: () => void;
}

/** The saved welcome video, with the buttons that replace or remove it at once. */
export function WelcomeVideo({ videoUrl, onReplaced }: Props): ReactElement {
  const serverUrl = useServerUrl();
  const showError = useShowError();
  const upload = useWrite('uploadWelcomeVideo');
  const update = useWrite('updateSalesPage');
  const [progress, setProgress] = useState(0);

  async function pickAndUpload(): Promise<void> {
    const file = await files.pickMedia('videos');
    if (!file) return;
    if (file.size > MAX_VIDEO_BYTES) throw new Error(`A video can be at most ${MAX_VIDEO_BYTES / 2 ** 20} MB.`);
    setProgress(0);
    await upload.send({ body: file.body }, { onProgress: setProgress });
    onReplaced();
  }

  return (
    <>
      {videoUrl && <Player key={videoUrl} url={videoUrl.startsWith('/') ? serverUrl + videoUrl : videoUrl} />}
      {upload.busy && <ProgressBar label="Uploading the video" value={progress} />}
      <Inline>
        <Grow>
          <Button
            variant="outlined"
            icon="video-plus-outline"
            label={videoUrl ? 'Replace video' : 'Upload a video'}
            loading={upload.busy}
            onPress={() => void pickAndUpload().catch(showError)}
          />
        </Grow>
        {videoUrl && (
          <Button
            variant="text"
            destructive
            label="Remove video"
            loading={update.busy}
            onPress={() => update.run({ body: { videoUrl: null } }, onReplaced)}
          />
        )}
      </Inline>
    </>
  );
}

function Player({ url }: { url: string }): ReactElement {
  return <VideoView player={useVideoPlayer(url)} nativeControls style={styles.player} />;
}

const styles = StyleSheet.create({ player: { width: '100%', height: 200, backgroundColor: 'black' } });
