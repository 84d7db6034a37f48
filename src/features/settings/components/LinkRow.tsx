import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";

import { Row } from "../../../components/Row";
import { useColors } from "../../../theme/theme";

interface LinkRowProps {
  screen: "Sounds" | "WillItRing" | "About" | "Privacy" | "Licences";
  icon: string;
  testID: string;
}

export function LinkRow({ screen, icon, testID }: LinkRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  return (
    <Row
      title={t(`settings.screens.${screen}`)}
      icon={icon}
      mark={<Icon source="chevron-right" size={24} color={colors.outline} />}
      onPress={() => navigation.navigate(screen)}
      testID={testID}
    />
  );
}
