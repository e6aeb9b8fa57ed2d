import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChipGroup, Sheet } from '../../common';
import { BASMALAH } from '../utils/quran';
import { DEFAULT_ARABIC_FONT_SIZE } from '../worshipStore';
import { ArabicText } from './ArabicText';

const FONT_SIZES = [24, DEFAULT_ARABIC_FONT_SIZE, 39, 48];

interface TextSizeSheetProps {
  fontSize: number;
  onSave: (fontSize: number) => void;
  onClose: () => void;
}

export function TextSizeSheet({ fontSize, onSave, onClose }: TextSizeSheetProps) {
  const { t } = useTranslation();
  const [selectedSize, setSelectedSize] = useState(fontSize);
  const options = FONT_SIZES.map((value) => ({
    value,
    label: `${Math.round((100 * value) / DEFAULT_ARABIC_FONT_SIZE)}%`,
  }));
  return (
    <Sheet title={t('worship.quran.textSize')} onClose={onClose}>
      <Card color="background" isList>
        <ArabicText fontSize={selectedSize} align="center">
          {BASMALAH}
        </ArabicText>
      </Card>
      <ChipGroup options={options} value={selectedSize} onChange={setSelectedSize} />
      <Button label={t('common.save')} onPress={() => onSave(selectedSize)} />
    </Sheet>
  );
}
