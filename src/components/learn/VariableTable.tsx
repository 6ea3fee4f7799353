import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import type { MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import type { Formula } from '@/domain/solver/formula';
import { listFormulaConstants } from '@/domain/solver/listFormulaConstants';
import { speakTex } from '@/domain/text/speakTex';
import { formatQuantity, formatQuantitySpeech } from '@/domain/units/formatQuantity';
import { formatUnit, formatUnitSpeech } from '@/domain/units/formatUnit';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

const SYMBOL_COLUMN_WIDTH = 40;
const CONSTANT_SIG_FIGS = 4;
/** In characters. A longer unit or value moves under the name instead of narrowing it. */
const MAX_INLINE_DETAIL_LENGTH = 5;

export function VariableTable({ formula }: { formula: Formula }) {
  return (
    <View>
      {formula.variables.map((variable) => (
        <VariableRow
          key={variable.symbol}
          symbol={printVariable(variable)}
          name={variable.name}
          detail={formatUnit(variable.siUnit) || 'no unit'}
          spokenDetail={formatUnitSpeech(variable.siUnit) || 'no unit'}
        />
      ))}
      {listFormulaConstants(formula).map(({ name, tex, value, unitId }) => (
        <VariableRow
          key={name}
          symbol={{ tex, speech: speakTex(tex) }}
          name={name}
          detail={formatQuantity(value, unitId, CONSTANT_SIG_FIGS)}
          spokenDetail={formatQuantitySpeech(value, unitId, CONSTANT_SIG_FIGS)}
        />
      ))}
    </View>
  );
}

type VariableRowProps = {
  symbol: Pick<MathText, 'tex' | 'speech'>;
  name: string;
  detail: string;
  spokenDetail: string;
};

function VariableRow({ symbol, name, detail, spokenDetail }: VariableRowProps) {
  const textScale = useTotalTextScale();
  const canWrapDetail = detail.length > MAX_INLINE_DETAIL_LENGTH;
  return (
    <View
      accessible
      aria-label={`${symbol.speech}: ${name}, ${spokenDetail}`}
      className="flex-row items-center gap-2 border-t border-divider py-2"
    >
      <View style={{ minWidth: SYMBOL_COLUMN_WIDTH * textScale }}>
        <MathView tex={symbol.tex} label={symbol.speech} fontSize={17} align="left" />
      </View>
      <View className={`flex-1 flex-row items-center gap-x-3 ${canWrapDetail ? 'flex-wrap' : ''}`}>
        <RichText className="shrink">{name}</RichText>
        <RichText color="muted" className="ml-auto max-w-full">
          {detail}
        </RichText>
      </View>
    </View>
  );
}
