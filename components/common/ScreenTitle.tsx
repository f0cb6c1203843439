import { use, useLayoutEffect } from "react";
import { Heading } from "@/components/ui/Heading";
import { HeaderTitleContext } from "@/contexts/HeaderTitleContext";
import { useAppNavigation } from "@/hooks/common/useAppNavigation";

/** What fits between two header buttons on a phone 320 points wide. */
const MAX_HEADER_TITLE_LENGTH = 18;

interface ScreenTitleProps {
  title: string;
}

/** Keeps the header's title up to date, and repeats one that the header may truncate. */
export function ScreenTitle({ title }: ScreenTitleProps) {
  const navigation = useAppNavigation();
  const isShown = use(HeaderTitleContext) === title;
  useLayoutEffect(() => {
    if (!isShown) navigation.setOptions({ title });
  }, [navigation, title, isShown]);
  if (title.length <= MAX_HEADER_TITLE_LENGTH) return null;
  return <Heading level={2}>{title}</Heading>;
}
