mail:
  sign_in:
    subject: Inicia sesión en Cumulo
    heading: ¿Practicamos?
    link_intro: Abre este enlace en el teléfono donde pediste iniciar sesión.
    link_label: Iniciar sesión en Cumulo
    code_intro: 'O escribe este código en la app:'
  back_office_sign_in:
    subject: Inicia sesión en el panel de edición de Cumulo
    heading: ¿Editamos?
    code_intro: 'Escribe este código en la página de inicio de sesión del panel de edición:'
  account_deletion:
    subject: Confirma la eliminación de tu cuenta de Cumulo
    heading: ¿Eliminar tu cuenta?
    code_intro: 'Para eliminar tu cuenta y tus datos para siempre, escribe este código en la página de eliminación:'
  expiry: Sirve una sola vez, durante 10 minutos. Nunca lo compartas.
  unrequested: Si no pediste este correo, puedes ignorarlo.

footer:
  terms: Términos
  privacy: Privacidad
  deletion: Eliminar cuenta
  disclaimer: Sin afiliación con Amazon Web Services.

contact: ¿Dudas o solicitudes? Escribe a

errors:
  validation_error: Escribe una dirección de correo válida.
  invalid_code: Ese código no es correcto. Revisa los seis dígitos e inténtalo de nuevo.
  sign_in_expired: Ese código ya no sirve. Pide uno nuevo.
  rate_limited: Demasiados intentos. Inténtalo de nuevo más tarde.
  mail_failed: No pudimos enviar el correo. Inténtalo de nuevo.

link:
  title: Termina de iniciar sesión
  subtitle: Un paso más y vuelves a practicar.
  phone_heading: ¿Estás en tu teléfono?
  phone_text: Si pediste iniciar sesión en este teléfono, continúa en la app.
  open_app: Abrir Cumulo
  incomplete: Este enlace está incompleto y no puede abrir la app.
  code_heading: O usa el código
  code_text: Vuelve a Cumulo en tu teléfono y escribe el código de seis dígitos del mismo correo.
  expiry: El enlace y el código sirven durante 10 minutos. Después, pide un nuevo correo en la app.

deletion:
  title: Elimina tu cuenta
  subtitle: Te enviaremos un código por correo para confirmar que eres tú.
  scope: Esto elimina tu perfil, intentos, errores, XP, puestos en la clasificación, llaves de acceso y explicaciones de IA. No se puede deshacer.
  subscription: Eliminar tu cuenta no cancela una suscripción. Cancélala por separado en el App Store o en Google Play.
  email_label: Correo de tu cuenta
  send_code: Enviarme un código
  code_title: Revisa tu bandeja de entrada
  code_sent: Enviamos un código a
  code_label: Código de seis dígitos
  confirm: Eliminar mi cuenta y mis datos
  cancel: Conservar mi cuenta
  done_title: Tu cuenta se eliminó
  done_subtitle: Gracias por estudiar con Cumulo.
  done_status: Cumulo ya no tiene una cuenta con esta dirección.
  done_text: Un teléfono con la sesión aún iniciada borra su copia la próxima vez que se conecte. Si vuelves a iniciar sesión, empezarás con un perfil vacío.

terms:
  title: Términos de uso
  subtitle: Lo que puedes esperar de Cumulo y lo que te pedimos.
  sections:
    - heading: Qué es Cumulo
      text: Cumulo es una herramienta independiente de estudio para los exámenes de certificación de AWS. No tiene afiliación con Amazon Web Services ni su respaldo. AWS y los nombres de sus servicios y certificaciones son marcas de Amazon.com, Inc. o de sus filiales.
    - heading: Práctica, no garantía
      text: Las preguntas son originales y no proceden de ningún examen. Se escribieron y revisaron con modelos de IA a partir de la documentación de AWS. Las preguntas y las explicaciones de IA pueden tener errores o estar desactualizadas, y puedes informar de un problema desde la revisión de cualquier pregunta. Las puntuaciones y el nivel de preparación son estimaciones y no garantizan un resultado en el examen.
    - heading: Tu cuenta
      text: Tu cuenta es solo para ti. Quien pueda leer tu correo o usar tu llave de acceso puede iniciar sesión como tú, así que protege ambos. Puedes eliminar tu cuenta en cualquier momento.
    - heading: Uso justo
      points:
        - Usa las preguntas para tu propio estudio. No las copies, publiques ni revendas.
        - Elige un nombre visible que no ofenda ni suplante a nadie.
        - No automatices respuestas ni manipules la clasificación. Podemos cerrar una cuenta que incumpla estas reglas.
    - heading: Premium
      text: Donde se ofrezcan suscripciones, el App Store o Google Play las cobra al precio mostrado antes de la compra. Se renuevan hasta que las canceles en esa tienda, que también gestiona los reembolsos. Eliminar tu cuenta o la app no cancela una suscripción.
    - heading: Cambios y responsabilidad
      text: Cumulo se ofrece tal cual, y sus preguntas y funciones pueden cambiar. En la medida en que la ley lo permita, no respondemos por resultados de exámenes ni por decisiones basadas en su contenido. Tus derechos como consumidor no se ven afectados.

privacy:
  title: Política de privacidad
  subtitle: Qué guarda Cumulo, quién lo ve y cómo eliminarlo.
  sections:
    - heading: Qué guardamos
      points:
        - Tu correo y las claves públicas de tus llaves de acceso, para que inicies sesión.
        - Tu nombre visible, certificación, idioma y hora del recordatorio.
        - Tus intentos, con sus respuestas, horas y huso horario, y los XP, la racha y los errores que resultan de ellos.
        - Las explicaciones de IA que pediste y los problemas de los que informaste.
        - El producto, el identificador de la transacción en la tienda y la fecha de fin de tu suscripción. Nunca vemos datos de pago.
        - Hashes de tu dirección IP y de tu correo, durante alrededor de un día como máximo, para limitar abusos.
    - heading: Qué ven otros estudiantes
      text: La clasificación semanal muestra tu nombre visible, tu rango y tus XP de la semana. Nunca muestra tu correo.
    - heading: Quién más trata datos
      points:
        - Nuestro proveedor de alojamiento mantiene el servidor, y nuestro proveedor de correo recibe tu dirección para entregar los códigos.
        - Para una explicación de IA, nuestro proveedor de IA recibe la pregunta, las opciones que elegiste y tu idioma, y nada que te identifique.
        - No vendemos datos, y la app no tiene rastreo ni analítica. Sus únicos anuncios son de Cumulo Premium.
    - heading: Cómo se protegen
      text: Los datos se cifran en tránsito. No hay contraseñas, y el servidor guarda los códigos de acceso y los tokens de sesión solo como hashes.
    - heading: Eliminación de tus datos
      text: Guardamos tus datos hasta que elimines tu cuenta, en la pestaña Perfil de la app o con el enlace al final de esta página. La eliminación es inmediata y definitiva. Las copias de seguridad los conservan hasta que caducan. También puedes pedirnos una copia o la corrección de tus datos.
