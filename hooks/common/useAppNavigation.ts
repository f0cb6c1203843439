import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { RootStackParams } from "@/types/common/navigation.types";

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<RootStackParams>
>;
