import { StyleSheet } from 'react-native';
import { Button, Row, type ButtonProps } from '../../common';

export function TradeButtons({ buy, sell }: Record<'buy' | 'sell', ButtonProps>) {
  return (
    <Row>
      <Button variant="secondary" needsConnection style={styles.button} {...sell} />
      <Button needsConnection style={styles.button} {...buy} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
