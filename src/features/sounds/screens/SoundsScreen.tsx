import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { SectionedList } from "../../../components/SectionedList";
import { useSelector } from "../../../hooks/useSelector";
import type { ScreenProps } from "../../../models/routes";
import { UnlockPrompt } from "../../profile/components/UnlockPrompt";
import { isSupporter } from "../../profile/services/purchase";
import { AddSoundRow } from "../components/AddSoundRow";
import { ListedSound } from "../components/ListedSound";
import { useSoundPreview } from "../hooks/useSoundPreview";
import { selectSoundSections, type SoundSection } from "../services/library";

export function SoundsScreen({ route }: ScreenProps<"Sounds">) {
  const { t } = useTranslation();
  const { playing, play, stop } = useSoundPreview();
  const supporter = useSelector(isSupporter);
  const sections = useSelector((state) =>
    selectSoundSections(t, state, route.params?.groupId ?? null),
  );

  const buildListSection = ({
    key,
    title,
    soundIds,
    groupId,
  }: SoundSection) => ({
    key,
    title,
    rows: [
      ...soundIds.map((id) => (
        <ListedSound
          key={id}
          soundId={id}
          playing={id === playing}
          onPress={() => (id === playing ? stop() : play(id))}
        />
      )),
      groupId !== undefined && (supporter || groupId === null) && (
        <AddSoundRow key="add" groupId={groupId} />
      ),
    ],
  });

  return (
    <Screen title={t("sounds.title")} scroll={false} testID="sounds">
      <SectionedList
        sections={[
          ...sections
            .filter((section) => "groupId" in section)
            .map(buildListSection),
          !supporter && {
            key: "unlock",
            apart: true,
            rows: [<UnlockPrompt key="prompt" />],
          },
          ...sections
            .filter((section) => !("groupId" in section))
            .map(buildListSection),
        ]}
      />
    </Screen>
  );
}
