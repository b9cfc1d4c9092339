import type { ReactElement } from 'react';
import { submitSeedOrder } from '../../seed/submitSeedOrder';
import { type Supplier, SUPPLIERS } from '../../seed/suppliers';
import { ActionGroup } from './ActionGroup';
import { PanelCard } from './PanelCard';
import { createSeedBackOffice, devClient } from './panelClients';

async function submitOrder(supplier: Supplier, amount: string): Promise<string> {
  // A new reference keeps a repeated submission from being flagged as a duplicate.
  const invoiceNumber = `F-${Date.now().toString().slice(-6)}`;
  const order = await submitSeedOrder(
    await createSeedBackOffice(),
    { supplier, invoiceNumber, amount, dueInDays: 2 },
    await devClient.getCurrentDate(),
  );
  return `Submitted ${invoiceNumber}: ${order.currency} ${amount} to ${supplier.name}.`;
}

async function markApprovedOrdersSent(): Promise<string> {
  const backOffice = await createSeedBackOffice();
  const orders = await backOffice.listOrders('approved');
  for (const order of orders) await backOffice.markOrderSent(order.id);
  return orders.length === 0
    ? 'No order is approved.'
    : `Marked as sent: ${orders.map(order => order.beneficiaryName).join(', ')}.`;
}

export function BackOfficeControls(): ReactElement {
  return (
    <PanelCard title="Back office">
      <ActionGroup
        actions={{
          'New order, one signature': () => submitOrder(SUPPLIERS.jura, '5184.00'),
          'New order, two signatures': () => submitOrder(SUPPLIERS.morvan, '21480.00'),
          'Mark approved orders as sent': markApprovedOrdersSent,
        }}
      />
    </PanelCard>
  );
}
