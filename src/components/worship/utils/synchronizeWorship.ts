import { replaceEqualDeep } from '@tanstack/react-query';
import { api, type Schemas } from '../../../services/api';
import { useWorshipStore } from '../worshipStore';

/** Sends the unsent records and adopts the server's, except one that changed during the request. */
export async function synchronizeWorship(): Promise<Schemas['WorshipSyncResponse']> {
  const sentState = useWorshipStore.getState();
  const response = await api.post('/worship/sync', {
    body: {
      prayerSetting: sentState.isPrayerSettingUnsent ? sentState.prayerSetting : null,
      quranBookmark: sentState.isQuranBookmarkUnsent ? sentState.quranBookmark : null,
    },
  });
  const { prayerSetting, quranBookmark } = useWorshipStore.getState();
  if (response.prayerSetting && prayerSetting === sentState.prayerSetting) {
    useWorshipStore.setState({
      prayerSetting: replaceEqualDeep(prayerSetting, response.prayerSetting),
      isPrayerSettingUnsent: false,
    });
  }
  if (response.quranBookmark && quranBookmark === sentState.quranBookmark) {
    useWorshipStore.setState({
      quranBookmark: response.quranBookmark,
      isQuranBookmarkUnsent: false,
    });
  }
  return response;
}
